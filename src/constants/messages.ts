export const APP_NAME = 'Pain Exercise Therapy';

export const MESSAGES = {
  safetyNotice:
    'This app is no substitute for a doctor, and it makes no diagnosis. If your pain is sudden and severe, or you feel very unwell, get medical help now.',
  regionLimit: 'Maximum three regions; remove one first',
  noRoomOnMap: 'The map has no room for that pain. Remove another one first.',
  saveFailed:
    'That could not be saved. What you entered is still here. Check that your device has free space, then try again.',
  draftsUnsaved:
    'Your latest changes will be lost if the app closes. Check that your device has free space.',
  readFailed: 'Your data could not be read just now. Nothing was deleted.',
  keystoreFailed:
    'This device’s secure storage could not be read. Nothing was deleted. Restarting the device often mends this.',
  newerData:
    'Your data was saved by a newer version of the app. Update the app to open it. Nothing was deleted.',
  otherTab: 'The app is open in another tab. Close that tab, then try again here.',
  storeFailed: 'The store did not answer, or it refused. Please try again later.',
  signInFailed:
    'We could not sign you in. Check your internet connection, then try again.',
} as const;
