import { getCountry } from 'react-native-localize';

/** The ISO code of the country that the device is set to. */
export const deviceCountry = (): string | undefined => getCountry();
