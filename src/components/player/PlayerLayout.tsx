import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Fill, Inline, Screen } from '@/components/common';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { SPACE } from '@/theme';

interface Props
  extends Record<'name' | 'picture' | 'timer' | 'steps' | 'controls', ReactNode> {
  /** "Exercise 2 of 8". */
  place: string;
}

/** Keeps the timer and the steps in view, on a phone of any size and either way up. */
export function PlayerLayout({ place, name, picture, timer, steps, controls }: Props) {
  const { short, largeText } = useLayoutRoom();
  const { width, height } = useWindowDimensions();
  // The key also keeps a double tap on Next from finishing two exercises.
  const frame = { look: 'exercising', title: place, scrollKey: place } as const;

  if (largeText) {
    return (
      <Screen {...frame}>
        {name}
        {timer}
        {controls}
        {steps}
        {picture}
      </Screen>
    );
  }
  if (short && width > height) {
    return (
      <Screen {...frame} scroll={false}>
        <Inline gap="m" style={styles.turned}>
          <ScrollView
            tabIndex={0}
            style={styles.fill}
            contentContainerStyle={styles.page}
          >
            {name}
            {steps}
            {picture}
          </ScrollView>
          <ScrollView
            tabIndex={0}
            style={styles.side}
            contentContainerStyle={styles.page}
          >
            {timer}
            {controls}
          </ScrollView>
        </Inline>
      </Screen>
    );
  }
  if (short) {
    return (
      <Screen
        {...frame}
        banner={
          <Inline gap="m">
            <Fill>{picture}</Fill>
            <Fill>{timer}</Fill>
          </Inline>
        }
        footer={controls}
      >
        {name}
        {steps}
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      footer={
        <>
          {timer}
          {controls}
        </>
      }
    >
      {name}
      {picture}
      {steps}
    </Screen>
  );
}

const styles = StyleSheet.create({
  turned: { flex: 1, alignItems: 'stretch', paddingHorizontal: SPACE.gutter },
  fill: { flex: 1 },
  side: { flexGrow: 0, flexShrink: 0, width: 264 },
  page: { gap: SPACE.m, paddingBottom: SPACE.s },
});
