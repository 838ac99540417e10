/** react-native-localize answers "US" for a browser that names no country. */
export const deviceCountry = () => new Intl.Locale(navigator.language).region;

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;
