import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { makeStyles, MOTION_MS, RADIUS, SIZE, SPACE } from '@/theme';

import { OnGradient } from './ground';
import { IconButton } from './IconButton';
import { Fill, Inline } from './layout';
import { TapShield } from './TapShield';

interface Props {
  label: string;
  /** For Android's back button and Escape. A stray tap outside does not close it. */
  onBack(): void;
  children: ReactNode;
}

/** Open for as long as it is rendered. The only user of react-native-modal. */
export function Sheet({ label, onBack, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const motion = useReducedMotion() ? 1 : MOTION_MS.quick;
  return (
    <Modal
      isVisible
      statusBarTranslucent
      aria-label={label}
      backdropOpacity={0.5}
      customBackdrop={<View style={styles.backdrop} />}
      deviceHeight={height + insets.top + insets.bottom}
      animationInTiming={motion}
      backdropTransitionInTiming={motion}
      onBackButtonPress={onBack}
      style={styles.modal}
    >
      {/* On Android a modal is its own window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View
            style={[
              styles.sheet,
              {
                marginTop: insets.top + SPACE.m,
                paddingBottom: insets.bottom,
              },
            ]}
          >
            <OnGradient value={false}>{children}</OnGradient>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

interface BarProps {
  onBack?(): void;
  onClose(): void;
  children?: ReactNode;
}

export function SheetBar({ onBack, onClose, children }: BarProps) {
  return (
    <Inline style={fixed.bar}>
      {onBack ? (
        <IconButton small icon="arrow-left" label="Back" onPress={onBack} />
      ) : (
        <View style={fixed.gap} />
      )}
      <Fill>{children}</Fill>
      <IconButton small icon="close" label="Close" onPress={onClose} />
    </Inline>
  );
}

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
        contentContainerStyle={fixed.page}
      >
        {children}
        {largeText && footer}
      </ScrollView>
      {!largeText && footer && <View style={fixed.footer}>{footer}</View>}
      <TapShield />
    </>
  );
}

const fixed = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  gap: { width: SIZE.target },
  page: {
    flexGrow: 1,
    gap: SPACE.m,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.l,
  },
  footer: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.l,
  },
});

const useStyles = makeStyles((colours) => ({
  modal: { margin: 0 },
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  sheet: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.column,
    borderTopLeftRadius: RADIUS.choice,
    borderTopRightRadius: RADIUS.choice,
    backgroundColor: colours.card,
  },
}));
