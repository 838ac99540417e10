import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';

import { Group, Notice, Row } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { askToRemind } from '@/platform/reminder';
import { selectBlocked } from '@/store/slices/health';
import { reminderChanged } from '@/store/slices/preferences';

const { TIME } = moment.HTML5_FMT;
const FIRST_TIME = '10:00';

export function Reminder() {
  const dispatch = useAppDispatch();
  const time = useAppSelector((state) => state.preferences.reminder);
  const paused = useAppSelector(selectBlocked);
  const { run, error } = useAction(
    'Your phone does not allow notifications from this app.'
  );
  const [choosing, setChoosing] = useState(false);

  async function toggle() {
    if (!time && !(await askToRemind())) {
      throw new Error('Notifications are refused');
    }
    setChoosing(false);
    dispatch(reminderChanged(time ? undefined : FIRST_TIME));
  }

  function choose(date: Date) {
    // Android's picker is a dialog that has now closed. iOS's is a wheel that stays.
    setChoosing(Platform.OS === 'ios');
    dispatch(reminderChanged(moment(date).format(TIME)));
  }

  return (
    <>
      <Group title="Reminder">
        <Row
          icon="bell-outline"
          label="Daily reminder"
          value={paused ? 'Silent while exercise is paused' : undefined}
          on={Boolean(time)}
          onPress={() => run(toggle)}
        />
        {time && (
          <Row
            icon="clock-outline"
            label="Time"
            value={moment(time, TIME).format('h:mm a')}
            onPress={() => setChoosing(!choosing)}
          />
        )}
        {time && choosing && (
          <DateTimePicker
            mode="time"
            display="spinner"
            value={moment(time, TIME).toDate()}
            onValueChange={(_, date) => choose(date)}
            onDismiss={() => setChoosing(false)}
          />
        )}
      </Group>
      <Notice
        action={{ label: 'Open phone settings', onPress: () => Linking.openSettings() }}
      >
        {error}
      </Notice>
    </>
  );
}
