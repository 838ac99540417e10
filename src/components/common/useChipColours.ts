import { GRADIENT } from '@/constants/colours';
import { useColours } from '@/theme';

import { useOnGradient } from './ground';

export function useChipColours(selected = false) {
  const colours = useColours();
  if (useOnGradient()) {
    return selected
      ? { ground: GRADIENT.ink, ink: GRADIENT.buttonLabel }
      : { ground: GRADIENT.chip, ink: GRADIENT.ink };
  }
  return selected ? { ground: colours.brand, ink: colours.onFill } : colours.tints.brand;
}
