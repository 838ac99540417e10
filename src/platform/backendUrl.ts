import settings from './settings.json';

export const backendUrl = () =>
  __DEV__ && !settings.backendUrl ? 'http://localhost:3000' : settings.backendUrl;
