import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

const OnStage = createContext(true);

export const useOnStage = () => use(OnStage);

/** Keeps a view from screen readers and from a browser's keyboard. */
export const outOfReach = (hidden: boolean) => ({ 'aria-hidden': hidden, inert: hidden });

interface Props {
  hidden: boolean;
  /** Lets it be seen a moment before it can be reached, which takes longer. */
  seen?: boolean;
  style?: ViewStyle;
  children: ReactNode;
}

/** While hidden it is laid out and keeps its state, so that showing it costs next to nothing. */
export function Offstage({ hidden, seen = !hidden, style, children }: Props) {
  const onStage = useOnStage() && !hidden;
  return (
    <View
      collapsable={false}
      testID={seen ? undefined : 'unseen'}
      {...outOfReach(hidden)}
      style={[seen ? styles.seen : styles.unseen, hidden && styles.untouched, style]}
    >
      <OnStage value={onStage}>{children}</OnStage>
    </View>
  );
}

const styles = StyleSheet.create({
  seen: { flexShrink: 1 },
  unseen: { position: 'absolute', bottom: 0, width: '100%', opacity: 0 },
  untouched: { pointerEvents: 'none' },
});
