import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { shallowEqual } from 'react-redux';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import type { Drawing, Shape } from '@/types/drawing';

const FONT = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif',
});

function element({ shape }: { shape: Shape }) {
  switch (shape.kind) {
    case 'group':
      return <G transform={`translate(${shape.dx} 0)`}>{drawShapes(shape.shapes)}</G>;
    case 'text': {
      const { kind, text, ...props } = shape;
      return (
        <Text key={kind} fontFamily={FONT} {...props}>
          {text}
        </Text>
      );
    }
    case 'circle': {
      const { kind, ...props } = shape;
      return <Circle key={kind} {...props} />;
    }
    case 'path': {
      const { kind, ...props } = shape;
      return <Path key={kind} {...props} />;
    }
  }
}

// A shape with the same values as before is not drawn again, nor a group with the same list.
const OneShape = memo(element, (was, now) => shallowEqual(was.shape, now.shape));

export const drawShapes = (shapes: readonly Shape[]) =>
  shapes.map((shape, index) => <OneShape key={index} shape={shape} />);

interface CanvasProps {
  drawing: Drawing;
  /** More shapes on top, which can change without the rest being drawn again. */
  children?: ReactNode;
}

/** Fills its parent. */
export const Canvas = ({ drawing: { box, shapes }, children }: CanvasProps) => (
  <Svg
    width="100%"
    height="100%"
    viewBox={box.join(' ')}
    fill="none"
    strokeLinecap="round"
    strokeLinejoin="round"
    style={StyleSheet.absoluteFill}
  >
    {drawShapes(shapes)}
    {children}
  </Svg>
);

interface Props {
  drawing: Drawing;
  /** What it shows, in words. Without it, a screen reader passes over the picture. */
  label?: string;
  /** By default it fills the width and keeps its proportions. */
  style?: StyleProp<ViewStyle>;
}

export function DrawingView({ drawing, label, style }: Props) {
  const [, , width, height] = drawing.box;
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.picture, style ?? { aspectRatio: width / height }]}
    >
      <Canvas drawing={drawing} />
    </View>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
