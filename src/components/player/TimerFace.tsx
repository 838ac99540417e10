import { StyleSheet, View } from 'react-native';

import { Icon, Inline, ProgressBar, Stack, Text } from '@/components/common';
import { AMBER } from '@/constants/colours';
import { cueOf, openingCue } from '@/services/player/cues';
import { doseText } from '@/services/programme/dose';
import { TYPE, useColours } from '@/theme';
import type { Exercise } from '@/types/exercise';

import { useIsCramped } from './useIsCramped';
import type { Timer } from './useTimer';

function faceOf(exercise: Exercise, { status, phase, secondsLeft }: Timer) {
  if (!phase) return { action: 'Well done', detail: 'Tap Next when you are ready' };
  if (status === 'ready') {
    const { number, unit } = openingCue(exercise);
    const dose = doseText(exercise);
    return {
      number,
      unit,
      action: 'Ready?',
      detail: dose === `${number} ${unit}` ? '' : dose,
    };
  }
  const cue = cueOf(exercise, phase, secondsLeft);
  return status === 'paused' ? { ...cue, action: 'Paused' } : cue;
}

/** One huge number, what to do now, and how far along the exercise is. */
export function TimerFace({ exercise, timer }: { exercise: Exercise; timer: Timer }) {
  const { go, text } = useColours();
  const small = useIsCramped();
  const face = faceOf(exercise, timer);
  const { action, detail } = face;
  const between = timer.status === 'running' && timer.phase?.kind !== 'work';
  const ink = between ? AMBER : text;

  return (
    <Stack gap="xs">
      <Inline wrap style={styles.face}>
        {'number' in face ? (
          <Inline
            accessible
            role="timer"
            aria-label={`${face.number} ${face.unit}`}
            gap="xs"
            style={styles.count}
          >
            <Text
              variant="hero"
              colour={ink}
              style={[styles.digits, small && styles.smallDigits]}
            >
              {face.number}
            </Text>
            <Text variant="label" tone="secondary">
              {face.unit}
            </Text>
          </Inline>
        ) : (
          <Icon
            name="check-circle"
            colour={go}
            size={small ? SMALL_LINE : TYPE.hero.lineHeight}
          />
        )}
        <View style={styles.words}>
          <Text
            variant={small ? 'section' : 'choice'}
            colour={ink}
            aria-live="assertive"
            style={styles.right}
          >
            {action}
          </Text>
          {detail !== '' && (
            <Text tone="secondary" aria-live="polite" style={styles.right}>
              {detail}
            </Text>
          )}
        </View>
      </Inline>
      <ProgressBar label="This exercise" value={timer.progress} height={12} colour={go} />
    </Stack>
  );
}

const SMALL_LINE = 52;

const styles = StyleSheet.create({
  face: { justifyContent: 'space-between' },
  count: { alignItems: 'baseline' },
  digits: { fontVariant: ['tabular-nums'] },
  smallDigits: { fontSize: 48, lineHeight: SMALL_LINE },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  right: { textAlign: 'right' },
});
