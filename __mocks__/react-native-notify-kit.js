// Follows src/NotifeeApiModule.ts in the library, and runs its own checks of each argument.
const { device } = require('../test/device');

const source = (file) => require(`../node_modules/react-native-notify-kit/src/${file}`);
const check = (name, value) => source(`validators/validate${name}`).default(value);

const settings = async () => ({
  authorizationStatus: Number(device.notifications.allowed ?? -1),
});

module.exports = {
  ...source('types/Notification'),
  ...source('types/NotificationAndroid'),
  ...source('types/Trigger'),
  __esModule: true,
  default: {
    getNotificationSettings: settings,
    // The phone asks the person only once.
    requestPermission() {
      device.notifications.allowed ??= true;
      return settings();
    },
    createChannel: async (channel) => check('AndroidChannel', channel).id,
    async createTriggerNotification(notification, trigger) {
      check('AndroidNotification', notification.android);
      device.notifications.scheduled.set(check('Notification', notification).id, {
        ...notification,
        trigger: check('Trigger', trigger),
      });
    },
    cancelNotification: async (id) => void device.notifications.scheduled.delete(id),
  },
};
