import { View } from 'react-native';

import { INTENSITY_BANDS } from '@/config/painWords';
import { PAIN_COLOURS } from '@/constants/colours';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { makeStyles, RADIUS, SPACE, useColours } from '@/theme';

import { Fill, Inline, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BANDS = INTENSITY_BANDS.map((band, index) => ({
  ...band,
  scores: Array.from(
    { length: (INTENSITY_BANDS[index + 1]?.from ?? 11) - band.from },
    (_, offset) => band.from + offset
  ),
}));

/** Pain from 0 to 10, as buttons: a slider is hard to use with a sore hand. Put it on a card. */
export function ScorePicker({
  value,
  onChange,
}: {
  value?: number;
  onChange(score: number): void;
}) {
  const styles = useStyles();
  const { onFill } = useColours();
  const { largeText, short } = useLayoutRoom();
  const Band = largeText ? Stack : Inline;
  const Words = largeText ? View : Fill;
  return (
    <Stack gap="s">
      {BANDS.map(({ label, hint, scores }) => (
        <Band key={label}>
          <Words>
            <Text variant="strong">{label}</Text>
            <Text variant="caption" tone="secondary">
              {hint}
            </Text>
          </Words>
          <Inline gap="xs" style={!largeText && styles.scores}>
            {scores.map((score) => (
              <Touchable
                key={score}
                aria-label={`${score} of 10, ${label.toLowerCase()}${
                  score === value ? ', chosen' : ''
                }`}
                haptic="medium"
                onPress={() => onChange(score)}
                style={[
                  styles.score,
                  !short && styles.roomy,
                  { borderColor: PAIN_COLOURS[score] },
                  score === value && styles.chosen,
                ]}
              >
                <Text variant="title" colour={score === value ? onFill : undefined}>
                  {score}
                </Text>
              </Touchable>
            ))}
          </Inline>
        </Band>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles((colours) => ({
  scores: { width: '56%' },
  score: {
    flex: 1,
    minHeight: 52,
    padding: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADIUS.card,
  },
  roomy: { minHeight: 76 },
  chosen: { backgroundColor: colours.brand },
}));
