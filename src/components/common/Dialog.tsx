import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { BACKDROP } from '@/constants/colours';
import { SIZE, SPACE } from '@/theme';

import { Card } from './Card';
import { Stack } from './layout';
import { TapShield } from './TapShield';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  onClose(): void;
  /** Its buttons, and anything else under the message. */
  children: ReactNode;
}

/** Open for as long as it is rendered. It holds the focus, and Back or Escape closes it. */
export function Dialog({ title, message, onClose, children }: Props) {
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centre}>
        <Card style={styles.card}>
          <Stack>
            <Text variant="title" heading={2}>
              {title}
            </Text>
            {message && <Text variant="large">{message}</Text>}
            {children}
          </Stack>
        </Card>
      </ScrollView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: BACKDROP },
  centre: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SIZE.button,
  },
  card: { width: '100%', maxWidth: SIZE.column - 2 * SPACE.gutter, padding: SPACE.xs },
});
