// The only user of react-native-modal.
import type { ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { makeStyles, MOTION_MS, RADIUS, SHADOW, SIZE, SPACE } from '@/theme';

import { GradientFill } from './GradientFill';
import { OnGradient } from './ground';
import { useEntrance } from './useEntrance';

interface PanelProps {
  /** On the gradient, in the room that the sheet leaves. */
  above?: ReactNode;
  children: ReactNode;
}

/** As tall as its content. */
function Panel({ above, children }: PanelProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.column}>
      <View style={{ height: top + SPACE.xs }} />
      <OnGradient value>{above}</OnGradient>
      <View style={[styles.sheet, { paddingBottom: bottom }]}>
        <OnGradient value={false}>{children}</OnGradient>
      </View>
    </KeyboardAvoidingView>
  );
}

interface Props {
  label: string;
  /** For Android's back button and Escape. A stray tap outside does not close it. */
  onBack(): void;
  children: ReactNode;
}

/** A window of its own, open for as long as it is rendered. It must hold no `Dialog`. */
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
      <Panel>{children}</Panel>
    </Modal>
  );
}

/** Fills its parent instead of opening a window, so it can be built offstage before it opens. */
export function InlineSheet({
  label,
  onBack,
  open,
  ...panel
}: Props & PanelProps & { open: boolean }) {
  const styles = useStyles();
  const entrance = useEntrance(open);
  // With no handler at all, the library leaves Android's back button to the screen.
  const modal: object = open
    ? {
        role: 'dialog',
        'aria-modal': true,
        'aria-label': label,
        onBackButtonPress: onBack,
      }
    : { onBackButtonPress: null };
  return (
    <Modal
      isVisible
      coverScreen={false}
      hasBackdrop={false}
      animationIn="fadeIn"
      animationInTiming={1}
      {...modal}
      style={styles.modal}
    >
      <Animated.View style={[styles.fill, entrance]}>
        <GradientFill />
        <Panel {...panel} />
      </Animated.View>
    </Modal>
  );
}

const useStyles = makeStyles((colours) => ({
  modal: { margin: 0 },
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZE.column },
  sheet: {
    flexShrink: 1,
    marginTop: 'auto',
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.choice,
    borderTopRightRadius: RADIUS.choice,
    backgroundColor: colours.card,
    boxShadow: SHADOW.sheet,
  },
}));
