/** For each language, the countries with conventions of their own. The first is the default. */
const REGIONS_BY_LANGUAGE = {
  en: ['GB', 'US', 'CA', 'AU', 'NZ', 'IE', 'IN', 'SG', 'ZA'],
  fr: ['FR', 'BE', 'CH', 'CA', 'LU'],
};

/** Returns the BCP 47 locale for `language` (en or fr) in a shop's country, which may be unknown. */
export function getLocale(language, countryCode) {
  const regions = REGIONS_BY_LANGUAGE[language];
  return `${language}-${regions.includes(countryCode) ? countryCode : regions[0]}`;
}
