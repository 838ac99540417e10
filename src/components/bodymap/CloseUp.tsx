import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Canvas } from '@/components/common/DrawingView';
import {
  CLOSE_UP,
  closeUpBox,
  closeUpShapes,
  type Sketch,
} from '@/services/figure/closeUp';
import { useColours } from '@/theme';
import type { Box, Point } from '@/types/drawing';
import type { BodyView } from '@/types/figure';

import { pickAt, useFigureTap, type OnPick } from './useFigureTap';

interface Props {
  view: BodyView;
  pain: Sketch;
  /** Where the finger landed. */
  point?: Point;
  /** With it, a tap moves the mark to a neighbour. */
  onPick?: OnPick;
}

/** The pain, enlarged, in the middle of its parent. More room shows more of the body around it. */
export function CloseUp({ view, pain, point, onPick }: Props) {
  const colours = useColours();
  // It stays put after a tap in it, so a second try aims at the same picture.
  const [held, setHeld] = useState<Box>();
  // A line of travel needs all the room there is. A place alone keeps one scale.
  const [room, setRoom] = useState<number>();
  const travels = !onPick && !!pain.travelsTo?.length;
  const box =
    (onPick && point && held) ??
    (travels
      ? closeUpBox(view, pain, room)
      : closeUpBox(view, { ...pain, travelsTo: [] }));
  const tap = useFigureTap(
    'close-up-tap',
    (touch) => onPick && pickAt(view, box, CLOSE_UP, touch),
    (area, at) => {
      setHeld(box);
      onPick?.(area, at);
    }
  );
  const shapes = closeUpShapes(view, pain, colours, box, onPick && point);
  return (
    <View
      aria-hidden
      style={styles.window}
      onLayout={({ nativeEvent: { layout } }) =>
        setRoom(Math.max(60, 0.8 * layout.height))
      }
    >
      <GestureDetector gesture={tap}>
        <View
          testID="close-up"
          collapsable={false}
          style={[CLOSE_UP, onPick ? styles.tappable : styles.untouched]}
        >
          <Canvas drawing={{ box, shapes }} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  tappable: { pointerEvents: 'box-only' },
  untouched: { pointerEvents: 'none' },
});
