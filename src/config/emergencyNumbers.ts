// Where one number reaches an ambulance: ISO country codes, then the cities that name their
// time zones.
const PLACES_BY_NUMBER = {
  '112': `AT BE BG CH CY CZ DE DK EE ES FI FR GR HR HU IE IN IS IT LI LT LU LV MT NL NO PL
    PT RO SE SI SK TR ZA Amsterdam Athens Azores Berlin Bratislava Brussels
    Bucharest Budapest Busingen Calcutta Canary Ceuta Copenhagen Dublin Famagusta
    Helsinki Istanbul Johannesburg Kolkata Lisbon Ljubljana Luxembourg Madeira
    Madrid Malta Nicosia Oslo Paris Prague Reykjavik Riga Rome Sofia Stockholm
    Tallinn Vaduz Vienna Vilnius Warsaw Zagreb Zurich`,
  '999': `GB GG HK IM JE MY Guernsey Hong_Kong Isle_of_Man Jersey Kuala_Lumpur Kuching
    London`,
  '911': `CA MX PH PR US Adak Anchorage Atikokan Bahia_Banderas Blanc-Sablon Boise
    Cambridge_Bay Cancun Chicago Chihuahua Ciudad_Juarez Creston Dawson Dawson_Creek
    Denver Detroit Edmonton Fort_Nelson Glace_Bay Goose_Bay Halifax Hermosillo
    Honolulu Indiana Indianapolis Inuvik Iqaluit Juneau Kentucky Los_Angeles
    Louisville Manila Matamoros Mazatlan Menominee Merida Metlakatla Mexico_City
    Moncton Monterrey Montreal New_York Nome North_Dakota Ojinaga Phoenix
    Puerto_Rico Rankin_Inlet Regina Resolute Sitka St_Johns Swift_Current Tijuana
    Toronto Vancouver Whitehorse Winnipeg Yakutat`,
  '000': `AU Adelaide Brisbane Broken_Hill Darwin Eucla Hobart Lindeman Lord_Howe
    Macquarie Melbourne Perth Sydney`,
  '111': 'NZ Auckland Chatham',
  '119': 'JP KR TW Seoul Taipei Tokyo',
  '120': 'CN Shanghai Urumqi',
  '192': `BR Araguaina Bahia Belem Boa_Vista Campo_Grande Cuiaba Eirunepe Fortaleza Maceio
    Manaus Noronha Porto_Velho Recife Rio_Branco Santarem Sao_Paulo`,
  '995': 'SG Singapore',
  '101': 'IL Jerusalem',
};

/**
 * The time zone follows the phone abroad, and its language does not. So the country that it is
 * set to counts only in a zone that names no place, such as UTC.
 */
export function emergencyNumberIn(timeZone: string, country: string | undefined) {
  const [area, city] = timeZone.split('/');
  const place = city && area !== 'Etc' ? city : country;
  return Object.entries(PLACES_BY_NUMBER).find(
    ([, places]) => place && places.split(/\s+/).includes(place)
  )?.[0];
}
