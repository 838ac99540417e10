import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import type { ComponentProps } from 'react';

import { GRADIENT } from '@/constants/colours';
import { useColours } from '@/theme';

import { useOnGradient } from './ground';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  /** Write it as a whole string: the browser's font holds only the names found in the source. */
  name: IconName;
  size?: number;
  colour?: string;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 24, colour }: Props) {
  const { brand } = useColours();
  const ink = useOnGradient() ? GRADIENT.ink : brand;
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colour ?? ink} />
  );
}
