import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { SIZE, SPACE, useColours } from '@/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Fill, Inline, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A titled card of rows with hairlines between them. */
export function Group({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Stack gap="s">
      {title && (
        <Text variant="label" heading={2}>
          {title}
        </Text>
      )}
      <Card flush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}

interface RowProps {
  label: string;
  /** Shown under the label. */
  value?: string;
  icon?: IconName;
  danger?: boolean;
  onPress?(): void;
  /** Makes the row a switch. */
  on?: boolean;
}

export function Row({ label, value, icon, danger, onPress, on }: RowProps) {
  const colours = useColours();
  const { largeText } = useLayoutRoom();
  const content = (
    <>
      {icon && !largeText && (
        <Icon name={icon} colour={danger ? colours.danger : undefined} />
      )}
      <Fill>
        <Text variant="large" tone={danger ? 'danger' : 'text'}>
          {label}
        </Text>
        {value && <Text tone="secondary">{value}</Text>}
      </Fill>
    </>
  );
  if (!onPress) {
    return (
      <Inline gap="m" style={styles.row}>
        {content}
      </Inline>
    );
  }
  return (
    <Touchable
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {on === undefined ? (
        <Icon name="chevron-right" colour={colours.secondary} />
      ) : (
        <Icon
          name={on ? 'toggle-switch' : 'toggle-switch-off-outline'}
          colour={on ? colours.brand : colours.secondary}
          size={44}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
});
