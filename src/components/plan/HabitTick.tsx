import { StyleSheet } from 'react-native';

import { CheckRow, Fill, Icon, Inline, Notice, Text } from '@/components/common';
import type { Hold, PlannedHabit } from '@/services/plan/standing';
import { tickHabit } from '@/store/slices/plan/habits';
import { SPACE, useColours } from '@/theme';

import { usePlanAction } from './usePlanAction';

export const HOLD_WORDS: Record<Hold, string> = {
  paused: 'On hold until you have been seen.',
  worsening: 'On hold while the pain is getting worse. Have it examined.',
  rest: 'On hold while you rest it.',
  healing: 'On hold after your hospital stay or antibiotic.',
};

interface Props {
  habit: PlannedHabit;
  day: string;
  /** Its first step, as it suits the person today. */
  how?: string;
}

export function HabitTick({ habit: { id, label, days, hold }, day, how }: Props) {
  const { save, error } = usePlanAction();
  const { secondary } = useColours();
  if (hold) {
    return (
      <Inline gap="m" style={styles.held}>
        <Icon name="pause-circle-outline" colour={secondary} size={30} />
        <Fill>
          <Text variant="large">{label}</Text>
          <Text variant="caption" tone="secondary">
            {HOLD_WORDS[hold]}
          </Text>
        </Fill>
      </Inline>
    );
  }
  return (
    <>
      <CheckRow
        label={label}
        description={how}
        checked={days.includes(day)}
        onChange={(done) => save(tickHabit(id, day, done))}
      />
      <Notice tint="danger">{error}</Notice>
    </>
  );
}

const styles = StyleSheet.create({ held: { paddingVertical: SPACE.s } });
