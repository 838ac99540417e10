import { getCountry, getTimeZone } from 'react-native-localize';

/** The ISO code of the country that the device is set to. */
export const deviceCountry = (): string | undefined => getCountry();

/** The IANA name, such as "Europe/Berlin". */
export const deviceTimeZone = () => getTimeZone();
