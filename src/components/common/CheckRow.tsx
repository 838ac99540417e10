import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

import { Icon } from './Icon';
import { Fill } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  description?: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function CheckRow({ label, description, checked, onChange }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      haptic="light"
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={30} />
      <Fill>
        <Text variant="large">{label}</Text>
        {description && (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        )}
      </Fill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: SPACE.s,
  },
});
