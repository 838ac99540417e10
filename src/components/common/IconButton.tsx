import { StyleSheet } from 'react-native';

import { RADIUS, SIZE } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useChipColours } from './useChipColours';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  small?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, small, ...props }: Props) {
  const { ground, ink } = useChipColours();
  const size = small ? SIZE.target : SIZE.button;
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.circle, { width: size, height: size, backgroundColor: ground }]}
    >
      <Icon name={icon} colour={ink} size={small ? 24 : 28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
