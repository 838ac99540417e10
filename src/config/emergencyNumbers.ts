// ISO country codes. A country is listed only where one number reaches an ambulance.
const COUNTRIES_BY_NUMBER = {
  '112':
    'AT BE BG CH CY CZ DE DK EE ES FI FR GR HR HU IE IN IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK TR ZA',
  '999': 'GB GG HK IM JE MY',
  '911': 'CA MX PH PR US',
  '000': 'AU',
  '111': 'NZ',
  '119': 'JP KR TW',
  '120': 'CN',
  '192': 'BR',
  '995': 'SG',
  '101': 'IL',
};

export const emergencyNumberIn = (country: string | undefined) =>
  Object.entries(COUNTRIES_BY_NUMBER).find(
    ([, countries]) => country && countries.split(' ').includes(country)
  )?.[0];
