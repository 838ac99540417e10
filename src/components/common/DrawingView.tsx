import { memo } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import type { Drawing, Shape } from '@/types/drawing';

const FONT = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif',
});

function element(shape: Shape, key: number) {
  switch (shape.kind) {
    case 'group':
      return (
        <G key={key} transform={`translate(${shape.dx} 0)`}>
          <Shapes shapes={shape.shapes} />
        </G>
      );
    case 'text': {
      const { kind, text, ...props } = shape;
      return (
        <Text key={`${kind}${key}`} fontFamily={FONT} {...props}>
          {text}
        </Text>
      );
    }
    case 'circle': {
      const { kind, ...props } = shape;
      return <Circle key={`${kind}${key}`} {...props} />;
    }
    case 'path': {
      const { kind, ...props } = shape;
      return <Path key={`${kind}${key}`} {...props} />;
    }
  }
}

// A group whose list of shapes is the same as before is not drawn again.
const Shapes = memo(({ shapes }: Pick<Drawing, 'shapes'>) => <>{shapes.map(element)}</>);

interface Props {
  drawing: Drawing;
  /** What it shows, in words. Without it, a screen reader passes over the picture. */
  label?: string;
  /** By default it fills the width and keeps its proportions. */
  style?: StyleProp<ViewStyle>;
}

export function DrawingView({ drawing: { box, shapes }, label, style }: Props) {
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
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
