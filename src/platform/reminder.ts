import notifications, {
  AlarmType,
  AndroidVisibility,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type NotificationSettings,
} from 'react-native-notify-kit';

import { createQueue } from '@/utils/queue';

const ID = 'daily-reminder';
// Others can read a lock screen, and a pause can begin while the app is closed.
const WORDS = {
  title: 'Your daily reminder',
  body: 'Open the app when you have a moment.',
};

// A sign-out must not be overtaken by a reminder that was still being set.
const inTurn = createQueue();

const isAllowed = ({ authorizationStatus }: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export const askToRemind = () => notifications.requestPermission().then(isAllowed);

export const stopReminder = () => inTurn(() => notifications.cancelNotification(ID));

/** Every day from `first`, in place of any other. False if the phone allows no notifications. */
export const startReminder = (first: Date) =>
  inTurn(async () => {
    if (!isAllowed(await notifications.getNotificationSettings())) {
      return false;
    }
    const channelId = await notifications.createChannel({
      id: ID,
      name: 'Daily reminder',
      sound: 'default',
    });
    await notifications.createTriggerNotification(
      {
        id: ID,
        ...WORDS,
        ios: { sound: 'default' },
        // The app's own name is a health word, and Android can keep it off the lock screen.
        android: {
          channelId,
          smallIcon: 'ic_reminder',
          visibility: AndroidVisibility.SECRET,
        },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: first.getTime(),
        repeatFrequency: RepeatFrequency.DAILY,
        // An exact alarm needs a permission of its own.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      }
    );
    return true;
  });
