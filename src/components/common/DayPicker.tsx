import moment from 'moment';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { makeStyles, RADIUS, SIZE, SPACE } from '@/theme';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { Fill, Inline } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DAY = 'YYYY-MM-DD';
const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const LEAST_WIDTH = WEEKDAYS.length * SIZE.target;
/** Seven columns leave text little room to grow. */
const GROWTH = 1.4;

interface Props {
  /** Days are written "2027-01-09". The month shown is that of the chosen day. */
  value: string;
  min?: string;
  max?: string;
  onChange(day: string): void;
  /** What stands under a day's number, and the same in words. */
  about?(day: string): { picture: ReactNode; words?: string };
}

function weeksAround(day: string) {
  const first = moment(day).startOf('month').startOf('isoWeek');
  const length = moment(day).endOf('month').diff(first, 'weeks') + 1;
  return Array.from({ length }, (_, week) =>
    WEEKDAYS.map((__, nth) => first.clone().add(week * 7 + nth, 'days'))
  );
}

/** A month on a card of its own, which reaches into the page's margins on a narrow phone. */
export function DayPicker({ value, min = '0', max = '9', onChange, about }: Props) {
  const styles = useStyles();
  const spare = useWindowDimensions().width - 2 * SPACE.gutter - LEAST_WIDTH;
  const month = value.slice(0, 7);

  function turn(months: number) {
    const day = moment(value).add(months, 'months').format(DAY);
    onChange(day < min ? min : day > max ? max : day);
  }

  function cell(date: moment.Moment) {
    const day = date.format(DAY);
    if (!day.startsWith(month)) {
      return <View key={day} style={styles.day} />;
    }
    const { picture, words } = about?.(day) ?? {};
    return (
      <Touchable
        key={day}
        role="radio"
        aria-checked={day === value}
        aria-label={[date.format('D MMMM, dddd'), words].filter(Boolean).join('. ')}
        disabled={day < min || day > max}
        onPress={() => onChange(day)}
        style={[styles.day, !about && styles.plain, day === value && styles.chosen]}
      >
        <Text variant="caption" maxFontSizeMultiplier={GROWTH}>
          {date.date()}
        </Text>
        {picture}
      </Touchable>
    );
  }

  return (
    <Card flush style={{ marginHorizontal: Math.min(0, spare / 2) }}>
      <Inline style={styles.bar}>
        <IconButton
          small
          icon="chevron-left"
          label="Month before"
          disabled={min.startsWith(month)}
          onPress={() => turn(-1)}
        />
        <Fill>
          <Text variant="label" centred aria-live="polite">
            {moment(value).format('MMMM YYYY')}
          </Text>
        </Fill>
        <IconButton
          small
          icon="chevron-right"
          label="Month after"
          disabled={max.startsWith(month)}
          onPress={() => turn(1)}
        />
      </Inline>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((name) => (
          <Fill key={name}>
            <Text
              variant="caption"
              tone="secondary"
              centred
              maxFontSizeMultiplier={GROWTH}
            >
              {name}
            </Text>
          </Fill>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day" style={styles.days}>
        {weeksAround(value).map((week, nth) => (
          <View key={nth} style={[styles.week, about && styles.ruled]}>
            {week.map(cell)}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles((colours) => ({
  bar: { padding: SPACE.m },
  days: { paddingBottom: SPACE.m },
  week: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderColor: colours.line, paddingBottom: SPACE.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  plain: { justifyContent: 'center' },
  chosen: { borderColor: colours.brand, backgroundColor: colours.tints.brand.ground },
}));
