import { memo, startTransition, useState } from 'react';
import { StyleSheet, View, type PointerEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';

import { Badge, IconButton, Stack } from '@/components/common';
import { useStableCallback } from '@/hooks/useStableCallback';
import { otherView } from '@/services/figure/areas';
import { MAX_ZOOM, visibleBox } from '@/services/figure/camera';
import type { Mark } from '@/services/figure/shapes';
import { placeTitle } from '@/services/pain/places';
import { SPACE } from '@/theme';
import type { Point } from '@/types/drawing';
import type { BodyView } from '@/types/figure';
import type { Place } from '@/types/region';

import { FigureFace } from './FigureFace';
import { MarksContext } from './Marks';
import { SideLabels } from './SideLabels';
import { TurningFigure } from './TurningFigure';
import { useCamera } from './useCamera';
import { pickAt, TAP_DRIFT, useFigureTap, type OnPick } from './useFigureTap';

const SWIPE_TO_TURN = 48;

interface Props {
  view: BodyView;
  marks: readonly Mark[];
  onTurn(view: BodyView): void;
  onPick: OnPick;
  testID?: string;
}

/** The avatar: tap to pick a site, swipe to turn, pinch and drag to look closer. */
export function BodyMap({ view, marks, onTurn, onPick, testID = 'body-map' }: Props) {
  const [lit, setLit] = useState<Place>();
  return (
    <MarksContext value={{ marks, lit }}>
      <Stage
        view={view}
        testID={testID}
        marksNow={useStableCallback(() => marks)}
        onTurn={useStableCallback(onTurn)}
        onPick={useStableCallback(onPick)}
        onLight={setLit}
      />
    </MarksContext>
  );
}

interface StageProps extends Required<Omit<Props, 'marks'>> {
  marksNow(): readonly Mark[];
  onLight(place?: Place): void;
}

// Its gestures and buttons cost more than a mark does, so a new mark changes none of its props.
const Stage = memo(({ view, testID, marksNow, onTurn, onPick, onLight }: StageProps) => {
  const [frame, setFrame] = useState({ width: 350, height: 560 });
  const [hovered, setHovered] = useState<Place>();
  const { cameras, zoomBy, panBy } = useCamera(view, frame);
  const { zoom } = cameras[view];
  const box = visibleBox(cameras[view], frame);
  const turn = () => onTurn(otherView(view));

  function hoverOver(place?: Place) {
    setHovered(place);
    onLight(place);
  }

  const pick = (touch: Point) => pickAt(view, box, frame, touch, marksNow());
  // Putting the light out can wait for whatever the tap opens.
  const tap = useFigureTap(`${testID}-tap`, pick, onPick, (area) =>
    area ? onLight(area.site) : startTransition(() => hoverOver())
  );
  const pinch = usePinchGesture({
    testID: `${testID}-pinch`,
    onUpdate: ({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, [focalX, focalY]),
  });
  // With the whole body in view, an upward drag is left to scroll the page.
  const pan = usePanGesture({
    testID: `${testID}-pan`,
    activeOffsetX: [-TAP_DRIFT, TAP_DRIFT],
    activeOffsetY:
      zoom > 1
        ? [-TAP_DRIFT, TAP_DRIFT]
        : [-Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER],
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => zoom > 1 && panBy([changeX, changeY]),
    onDeactivate: ({ translationX, canceled }) =>
      !canceled && zoom === 1 && Math.abs(translationX) > SWIPE_TO_TURN && turn(),
  });
  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);

  function hover({ nativeEvent: { pointerType, offsetX, offsetY } }: PointerEvent) {
    if (pointerType === 'mouse') {
      hoverOver(pick([offsetX, offsetY]).area?.site);
    }
  }

  const face = (side: BodyView) => (
    <FigureFace
      view={side}
      facing={side === view}
      zoom={zoom}
      x={cameras[side].centre[0]}
      y={cameras[side].centre[1]}
      {...frame}
    />
  );

  return (
    <View testID={testID} style={styles.frame}>
      <TurningFigure view={view} front={face('front')} back={face('back')} />
      <GestureDetector gesture={gesture} touchAction={zoom > 1 ? 'none' : 'pan-y'}>
        <View
          accessible
          role="img"
          aria-label={`The body from the ${view}. Search also lists every place.`}
          style={StyleSheet.absoluteFill}
          onLayout={({
            nativeEvent: {
              layout: { width, height },
            },
          }) => width * height > 0 && setFrame({ width, height })}
          onPointerMove={hover}
          onPointerLeave={() => hovered && hoverOver()}
        />
      </GestureDetector>
      <SideLabels view={view} />
      <Stack gap="xs" style={styles.controls}>
        <IconButton
          small
          icon="magnify-plus-outline"
          label="Zoom in"
          disabled={zoom >= MAX_ZOOM}
          onPress={() => zoomBy(2)}
        />
        <IconButton
          small
          icon="magnify-minus-outline"
          label="Zoom out"
          disabled={zoom <= 1}
          onPress={() => zoomBy(0.5)}
        />
        <IconButton small icon="rotate-360" label="Turn the body" onPress={turn} />
      </Stack>
      {hovered && (
        <View style={styles.hover}>
          <Badge label={placeTitle(hovered)} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flexGrow: 1, overflow: 'hidden' },
  controls: { position: 'absolute', right: SPACE.s, bottom: SPACE.s },
  hover: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: SPACE.xs,
    pointerEvents: 'none',
  },
});
