import { View } from 'react-native';

import { Text, Touchable } from '@/components/common';
import { inkOnPain, PAIN_COLOURS } from '@/constants/colours';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { intensityLabel } from '@/services/pain/words';
import { makeStyles, RADIUS } from '@/theme';

export type Key = number | 'gone';

const KEYS: Key[] = [...PAIN_COLOURS.keys(), 'gone'];
const HALF_GAP = 2;

interface Props {
  /** The place, for a screen reader. */
  label: string;
  value?: Key;
  /** The last score, which is outlined. */
  was?: number;
  onChange(value: Key): void;
}

/** 0 to 10 and "Gone" in little room, so that three pains fit one screen. */
export function ScoreKeys({ label, value, was, onChange }: Props) {
  const styles = useStyles();
  const { narrow, largeText } = useLayoutRoom();
  const columns = largeText ? 3 : narrow ? 4 : 6;
  return (
    <View role="radiogroup" aria-label={label} style={styles.keys}>
      {KEYS.map((key) => {
        const score = key === 'gone' ? 0 : key;
        const chosen = key === value;
        const spoken =
          key === 'gone' ? 'Gone' : `${key} of 10, ${intensityLabel(key).toLowerCase()}`;
        return (
          <View key={key} style={[styles.cell, { width: `${99.9 / columns}%` }]}>
            <Touchable
              role="radio"
              aria-checked={chosen}
              aria-label={`${spoken}: ${label}`}
              haptic="medium"
              onPress={() => onChange(key)}
              style={[
                styles.key,
                key === was && styles.was,
                chosen && [styles.chosen, { backgroundColor: PAIN_COLOURS[score] }],
              ]}
            >
              <Text
                variant={key === 'gone' ? 'caption' : 'label'}
                colour={chosen ? inkOnPain(score) : undefined}
              >
                {key === 'gone' ? 'Gone' : key}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  keys: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 2,
    borderColor: colours.line,
  },
  was: { borderColor: colours.secondary, borderStyle: 'dashed' },
  chosen: { borderColor: colours.text, borderStyle: 'solid' },
}));
