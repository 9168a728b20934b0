import {
  CURRENCIES,
  getCountryCodesByTimezone,
  getUtcOffset,
  isTimezone,
  listTimezones,
  sortByKey,
} from '@forecount/domain';
import type { Option } from '@forecount/ui';

import { joinLabels } from '@/formatting/joinLabels';

type NameTable = Readonly<Record<string, string>>;

/** Lists suggestedCodes first. A code that namesByCode lacks keeps its ISO 4217 name. */
export function listCurrencyOptions(
  suggestedCodes: readonly string[],
  namesByCode: NameTable,
): Option[] {
  const suggestedCurrencies = suggestedCodes.flatMap((code) =>
    CURRENCIES.filter((currency) => currency.code === code),
  );
  return [...new Set([...suggestedCurrencies, ...CURRENCIES])].map(
    ({ code, name }) => ({
      value: code,
      label: `${code} · ${namesByCode[code] ?? name}`,
    }),
  );
}

/**
 * Lists suggestedTimezones first, then the others by city, each with its offset
 * at instant. namesBySegment translates the areas and cities of IANA names,
 * and a search finds a zone by its country's name in namesByCountryCode.
 */
export function listTimezoneOptions(
  suggestedTimezones: readonly string[],
  namesBySegment: NameTable,
  namesByCountryCode: NameTable,
  instant: Date,
): Option[] {
  function getCityName(timezone: string): string {
    const city = timezone.slice(timezone.lastIndexOf('/') + 1);
    return namesBySegment[city] ?? city.replaceAll('_', ' ');
  }

  const countryCodes = getCountryCodesByTimezone();
  const timezones = new Set([
    ...suggestedTimezones.filter(isTimezone),
    ...sortByKey(listTimezones(), getCityName),
  ]);
  return [...timezones].map((timezone) => {
    const [area = ''] = timezone.split('/');
    return {
      value: timezone,
      label: getCityName(timezone),
      description: joinLabels(
        namesBySegment[area],
        `UTC${getUtcOffset(instant, timezone)}`,
      ),
      keywords: namesByCountryCode[countryCodes.get(timezone) ?? ''],
    };
  });
}
