import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useState } from 'react';

import { Button, Group, Notice, Row, Screen, Text } from '@/components/common';
import { Calendar } from '@/components/diary/Calendar';
import { DayNotes } from '@/components/diary/DayNotes';
import { SessionScore } from '@/components/diary/SessionScore';
import { stampAt } from '@/components/diary/WhenSheet';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/hooks/useToday';
import { blankDay } from '@/services/diary/tags';
import { toldLabel, type HistoryEntry } from '@/services/pain/history';
import { useMonthQuery } from '@/store/slices/diary';
import { selectPains } from '@/store/slices/health';
import { compareStamps, dayAndTime, dayOf } from '@/utils/dates';

/** A calendar, and all that was said of the chosen day. */
export function HistoryScreen() {
  const navigation = useNavigation();
  const today = useToday().date;
  const hasPains = useAppSelector(selectPains).length > 0;
  const [day, setDay] = useState(today);
  const [comparing, setComparing] = useState<HistoryEntry[]>();
  const { currentData: month, error, refetch } = useMonthQuery(day.slice(0, 7));
  const { entries = [], days = [], sessions = [] } = month ?? {};
  const ofDay = entries.filter(({ at }) => dayOf(at) === day);
  const written = [
    ...entries.map(({ at }) => dayOf(at)),
    ...days.map((said) => said.day),
    ...sessions.map(({ date }) => date),
  ];

  function open(entry: HistoryEntry) {
    if (!comparing) {
      return navigation.navigate('Entry', { entry });
    }
    const picked = [...comparing.filter(({ id }) => id !== entry.id), entry];
    const [earlier, later] = picked.sort((a, b) => compareStamps(a.at, b.at));
    setComparing(later ? undefined : picked);
    if (earlier && later) {
      navigation.navigate('Compare', { earlier, later });
    }
  }

  const [first] = comparing ?? [];
  return (
    <Screen
      title="Pain history"
      footer={
        comparing && (
          <Notice
            tint="info"
            action={{ label: 'Cancel', onPress: () => setComparing(undefined) }}
          >
            {first
              ? `Pick the map to compare with ${dayAndTime(first.at, today)}.`
              : 'Pick a day, then one of its maps.'}
          </Notice>
        )
      }
    >
      <Notice tint="danger" action={{ label: 'Try again', onPress: refetch }}>
        {error?.message}
      </Notice>
      <Calendar
        day={day}
        today={today}
        entries={entries}
        written={written}
        onChange={setDay}
      />
      <Text variant="section" heading={2} aria-live="polite">
        {moment(day).format('dddd D MMMM')}
      </Text>
      {month && (
        <>
          <Group>
            {ofDay.map((entry) => (
              <Row
                key={entry.id}
                label={dayAndTime(entry.at, today)}
                value={entry.told.map(toldLabel).join('\n')}
                onPress={() => open(entry)}
              />
            ))}
            <Row
              icon="plus"
              label={hasPains ? 'Add scores for this day' : 'Map your pain'}
              onPress={() =>
                hasPains
                  ? navigation.navigate(
                      'QuickScore',
                      day === today ? undefined : { at: stampAt(day) }
                    )
                  : navigation.navigate('PainMap', undefined, { pop: true })
              }
            />
          </Group>
          {sessions
            .filter(({ date }) => date === day)
            .map((session) => (
              <SessionScore key={session.id} {...session} />
            ))}
          <DayNotes
            key={day}
            said={days.find((said) => said.day === day) ?? blankDay(day)}
            today={today}
          />
        </>
      )}
      {!comparing && entries.length > 0 && (
        <Button
          variant="outline"
          icon="compare-horizontal"
          label="Compare two maps"
          onPress={() => setComparing([])}
        />
      )}
    </Screen>
  );
}
