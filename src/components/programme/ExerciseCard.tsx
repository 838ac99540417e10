import { memo } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Card,
  Fill,
  Icon,
  Inline,
  Stack,
  Text,
  Touchable,
} from '@/components/common';
import { DemoThumbnail } from '@/components/demo/DemoThumbnail';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { doseText, minutesOf } from '@/services/programme/dose';
import type { Outcome } from '@/services/programme/session';
import { SPACE, useColours } from '@/theme';
import type { Exercise } from '@/types/exercise';

const STATES = {
  completed: { label: 'Done', icon: 'check-circle', tone: 'go' },
  skipped: { label: 'Skipped', icon: 'debug-step-over', tone: 'secondary' },
  hurt: { label: 'Stopped: it hurt', icon: 'alert-circle', tone: 'caution' },
  waiting: { label: 'To do', icon: 'circle-outline', tone: 'secondary' },
} as const;

interface Props {
  exercise: Exercise;
  /** Its place in the session, from 1. */
  number: number;
  reason?: string;
  state?: Outcome | 'waiting';
  /** It was not in the list that was just turned down. */
  isNew?: boolean;
  onOpen(exercise: Exercise): void;
}

// Today redraws each time that a screen opens over it or closes.
export const ExerciseCard = memo(
  ({ exercise, number, reason, state, isNew, onOpen }: Props) => {
    const colours = useColours();
    const { narrow, largeText } = useLayoutRoom();
    const Top = largeText ? Stack : Inline;
    const Words = largeText ? Stack : Fill;
    const shown = state && STATES[state];
    return (
      <Touchable onPress={() => onOpen(exercise)}>
        <Card>
          <Top gap="m">
            <DemoThumbnail videoId={exercise.videoId} size={narrow ? 64 : 80} />
            <Words style={styles.words}>
              <Text variant="label" heading={3}>
                {number}. {exercise.title}
              </Text>
              <Inline gap="xs" wrap>
                {isNew && <Badge label="New" tint="go" />}
                <Badge label={doseText(exercise)} />
                <Badge label={`${minutesOf([exercise])} min`} tint="neutral" />
              </Inline>
              {shown && (
                <Inline gap="xs">
                  <Icon name={shown.icon} colour={colours[shown.tone]} size={20} />
                  <Fill>
                    <Text variant="strong" tone={shown.tone}>
                      {shown.label}
                    </Text>
                  </Fill>
                </Inline>
              )}
            </Words>
            {!largeText && <Icon name="chevron-right" colour={colours.secondary} />}
          </Top>
          {reason && <Text tone="secondary">{reason}</Text>}
        </Card>
      </Touchable>
    );
  }
);

const styles = StyleSheet.create({ words: { gap: SPACE.xs } });
