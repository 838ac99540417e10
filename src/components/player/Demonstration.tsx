import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Video, { ViewType } from 'react-native-video';

import { IconButton, Notice, Stack } from '@/components/common';
import { DemoPicture } from '@/components/demo/DemoPicture';
import { useDemo } from '@/components/demo/useDemo';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { PICTURE } from '@/services/demo/camera';
import { PALETTE } from '@/services/demo/palette';
import { RADIUS, SPACE } from '@/theme';
import type { Exercise } from '@/types/exercise';

import { useOnline } from './useOnline';
import { useStream } from './useStream';

interface Props {
  exercise: Exercise;
  /** Its clip is asked for ahead. */
  next?: Exercise;
  /** For the other side. */
  mirrored: boolean;
}

/** The clip, with the drawn picture in its place until it plays, or when it cannot. */
export const Demonstration = memo(({ exercise, next, mirrored }: Props) => {
  const { videoId, title } = exercise;
  const { short } = useLayoutRoom();
  const demo = useDemo(videoId);
  const online = useOnline();
  const { url, playing, failed, ready, fail, retry } = useStream(
    videoId,
    online,
    next?.videoId
  );
  const source = useMemo(() => ({ uri: url }), [url]);
  const reducedMotion = useReducedMotion();
  const [chosen, setChosen] = useState<boolean>();
  const moving = chosen ?? !reducedMotion;

  return (
    <Stack gap="s">
      <Notice icon="wifi-off">{online === false && 'Video needs internet'}</Notice>
      <Notice action={{ label: 'Retry', onPress: retry }}>
        {online && failed && 'Video did not play'}
      </Notice>
      <View style={[styles.panel, short ? styles.low : styles.full]}>
        <View
          accessible
          role="img"
          aria-label={`Demonstration of ${title}`}
          style={[StyleSheet.absoluteFill, mirrored && styles.mirrored]}
        >
          {online && url && (
            <Video
              testID="video"
              source={source}
              style={StyleSheet.absoluteFill}
              resizeMode="contain"
              // Android's default surface can be neither mirrored nor rounded.
              viewType={ViewType.TEXTURE}
              repeat
              paused={!moving}
              // Silent, and it leaves the person's music playing.
              muted
              disableFocus
              mixWithOthers="mix"
              onReadyForDisplay={ready}
              onError={fail}
            />
          )}
          {!playing && demo && (
            <View testID="picture" style={[StyleSheet.absoluteFill, styles.ground]}>
              <DemoPicture demo={demo} moving={moving} />
            </View>
          )}
        </View>
        <View style={styles.corner}>
          <IconButton
            small
            icon={moving ? 'motion-pause-outline' : 'motion-play-outline'}
            label={moving ? 'Stop the picture' : 'Play the picture'}
            onPress={() => setChosen(!moving)}
          />
        </View>
      </View>
    </Stack>
  );
});

const styles = StyleSheet.create({
  panel: {
    borderRadius: RADIUS.panel,
    overflow: 'hidden',
    backgroundColor: PALETTE.ground,
  },
  full: { aspectRatio: PICTURE.width / PICTURE.height },
  low: { aspectRatio: 16 / 9 },
  ground: { backgroundColor: PALETTE.ground },
  mirrored: { transform: [{ scaleX: -1 }] },
  corner: { position: 'absolute', top: SPACE.s, right: SPACE.s },
});
