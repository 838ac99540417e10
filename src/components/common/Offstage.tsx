import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const OnStage = createContext(true);

export const useOnStage = () => use(OnStage);

/** Keeps a view from screen readers and from a browser's keyboard. */
export const outOfReach = (hidden: boolean) => ({ 'aria-hidden': hidden, inert: hidden });

/** While hidden it is laid out and keeps its state, so that showing it costs next to nothing. */
export function Offstage({ hidden, children }: { hidden: boolean; children: ReactNode }) {
  const shown = useOnStage() && !hidden;
  return (
    <View
      collapsable={false}
      {...outOfReach(hidden)}
      style={hidden ? styles.hidden : styles.shown}
    >
      <OnStage value={shown}>{children}</OnStage>
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flexShrink: 1 },
  hidden: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    opacity: 0,
    pointerEvents: 'none',
  },
});
