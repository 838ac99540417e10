// A closed page can show no notification, so the browser has no reminder.
export const stopReminder = async () => {};
export const startReminder = async () => false;
