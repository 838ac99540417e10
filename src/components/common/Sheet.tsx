import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { makeStyles, MOTION_MS, RADIUS, SHADOW, SIZE, SPACE } from '@/theme';

import { GradientFill } from './GradientFill';
import { OnGradient } from './ground';

interface Props {
  label: string;
  /** For Android's back button and Escape. */
  onBack(): void;
  /** It then covers its parent, which is quicker than opening a window of its own. */
  inline?: boolean;
  /** On the gradient, in the room that the sheet leaves. */
  above?: ReactNode;
  children: ReactNode;
}

/** As tall as its content, and open for as long as it shows. The only user of react-native-modal. */
export function Sheet({ label, onBack, inline, above, children }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      isVisible
      statusBarTranslucent
      coverScreen={!inline}
      hasBackdrop={false}
      animationIn="fadeInUp"
      animationInTiming={useReducedMotion() ? 1 : MOTION_MS.quick}
      useNativeDriver={Platform.OS !== 'web'}
      onBackButtonPress={onBack}
      aria-label={label}
      {...(inline && { role: 'dialog', 'aria-modal': true })}
      style={styles.modal}
    >
      <GradientFill />
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <View style={{ height: top + SPACE.xs }} />
        <OnGradient value>{above}</OnGradient>
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
          <OnGradient value={false}>{children}</OnGradient>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((colours) => ({
  modal: { margin: 0 },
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
