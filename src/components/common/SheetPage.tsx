import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { SIZE, SPACE } from '@/theme';

import { IconButton } from './IconButton';
import { Fill, Inline } from './layout';
import { useOnStage } from './Offstage';
import { TapShield } from './TapShield';

interface BarProps {
  onBack?(): void;
  onClose(): void;
  children?: ReactNode;
}

export function SheetBar({ onBack, onClose, children }: BarProps) {
  return (
    <Inline style={styles.bar}>
      {onBack ? (
        <IconButton small icon="arrow-left" label="Back" onPress={onBack} />
      ) : (
        <View style={styles.gap} />
      )}
      <Fill>{children}</Fill>
      <IconButton small icon="close" label="Close" onPress={onClose} />
    </Inline>
  );
}

const ShieldOnShow = () => useOnStage() && <TapShield />;

/** Scrolling content over buttons that stay in view, unless large text needs the room. */
export function SheetPage({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}) {
  const { largeText } = useLayoutRoom();
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        {children}
        {largeText && footer}
      </ScrollView>
      {!largeText && footer && <View style={styles.footer}>{footer}</View>}
      <ShieldOnShow />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.s },
  gap: { width: SIZE.target },
  page: { gap: SPACE.m, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.l },
  footer: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.l,
  },
});
