import { useWindowDimensions } from 'react-native';

import { TEXT_SCALE } from '@/theme';

/** Tells layouts when to stack what would otherwise stand side by side. */
export function useLayoutRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  const scale = fontScale * TEXT_SCALE;
  return {
    largeText: scale > 1.3,
    narrow: width / scale < 350,
    short: height / scale < 640,
  };
}
