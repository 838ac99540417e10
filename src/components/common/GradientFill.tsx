import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

import { GRADIENT } from '@/constants/colours';

export function GradientFill() {
  return (
    <LinearGradient
      colors={[GRADIENT.from, GRADIENT.to]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
