import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tint } from '@/constants/colours';
import { RADIUS, SPACE, useColours } from '@/theme';

import { Announcement } from './Announcement';
import { Icon, type IconName } from './Icon';
import { Fill } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS: Record<Tint, IconName> = {
  brand: 'information-outline',
  info: 'information-outline',
  neutral: 'information-outline',
  go: 'check-circle-outline',
  caution: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  tint?: Tint;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  /** With none, nothing shows, so an error can be passed as it is. */
  children: ReactNode;
}

/** A tinted message, which a screen reader announces. */
export function Notice({ tint = 'caution', icon, action, children }: Props) {
  const { ground, ink } = useColours().tints[tint];
  if (!children) {
    return null;
  }
  return (
    <View
      role={tint === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: ground }]}
    >
      <Announcement urgent={tint === 'danger'}>{children}</Announcement>
      <Icon name={icon ?? ICONS[tint]} colour={ink} />
      <Fill style={styles.words}>
        <Text colour={ink} style={styles.message}>
          {children}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="strong" colour={ink} style={styles.underlined}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Fill>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.input,
  },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.m,
  },
  message: { flexShrink: 1, paddingVertical: SPACE.s },
  action: { justifyContent: 'center', maxWidth: '100%' },
  underlined: { textDecorationLine: 'underline' },
});
