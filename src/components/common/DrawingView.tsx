import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import type { Drawing, Shape } from '@/types/drawing';

const FONT = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif',
});

function element(shape: Shape) {
  switch (shape.kind) {
    case 'group':
      return (
        <G transform={`translate(${shape.dx} 0)`}>
          <Shapes shapes={shape.shapes} />
        </G>
      );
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
const OneShape = memo(element);

export const Shapes = ({ shapes }: Pick<Drawing, 'shapes'>) =>
  shapes.map((shape, index) => <OneShape key={index} {...shape} />);

interface Props {
  drawing: Drawing;
  /** What it shows, in words. Without it, a screen reader passes over the picture. */
  label?: string;
  /** By default it fills the width and keeps its proportions. */
  style?: StyleProp<ViewStyle>;
  /** More `Shapes` on top, which can change without the rest being drawn again. */
  children?: ReactNode;
}

export function DrawingView({ drawing: { box, shapes }, label, style, children }: Props) {
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.picture, style ?? { aspectRatio: box[2] / box[3] }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={box.join(' ')}
        style={StyleSheet.absoluteFill}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Shapes shapes={shapes} />
          {children}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
