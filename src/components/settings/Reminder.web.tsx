export const Reminder = () => null;
