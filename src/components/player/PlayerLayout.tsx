import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Inline, Screen } from '@/components/common';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { SPACE } from '@/theme';

import { useIsCramped } from './useIsCramped';

/** The picture's width on a small phone, as a share of the phone's height. */
const SMALL_PICTURE = 0.4;

interface Props
  extends Record<'name' | 'picture' | 'timer' | 'steps' | 'controls', ReactNode> {
  /** "Exercise 2 of 8". */
  place: string;
}

/** Keeps the timer and the steps in view, on a phone of any size and either way up. */
export function PlayerLayout({ place, name, picture, timer, steps, controls }: Props) {
  const { short, largeText } = useLayoutRoom();
  const { width, height } = useWindowDimensions();
  const pictureSize = useIsCramped() && { maxWidth: height * SMALL_PICTURE };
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
          </ScrollView>
          <ScrollView
            tabIndex={0}
            style={styles.side}
            contentContainerStyle={styles.page}
          >
            {timer}
            {controls}
            {picture}
          </ScrollView>
        </Inline>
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
      <View style={[styles.picture, pictureSize]}>{picture}</View>
      {steps}
    </Screen>
  );
}

const styles = StyleSheet.create({
  turned: { flex: 1, alignItems: 'stretch', paddingHorizontal: SPACE.gutter },
  picture: { width: '100%', alignSelf: 'center' },
  fill: { flex: 1 },
  side: { flexGrow: 0, flexShrink: 0, width: 264 },
  page: { gap: SPACE.m, paddingBottom: SPACE.s },
});
