import {
  CURRENCIES,
  getUtcOffset,
  isTimezone,
  listTimezones,
  sortByKey,
} from '@forecount/domain';
import type { Option } from '@forecount/ui';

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

/** Returns "Buenos Aires" for "America/Argentina/Buenos_Aires". */
function getCityName(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Lists suggestedTimezones first, then the others by city, each with its offset at instant. */
export function listTimezoneOptions(
  suggestedTimezones: readonly string[],
  namesByArea: NameTable,
  instant: Date,
): Option[] {
  const timezones = new Set([
    ...suggestedTimezones.filter(isTimezone),
    ...sortByKey(listTimezones(), getCityName),
  ]);
  return [...timezones].map((timezone) => {
    const [area = ''] = timezone.split('/');
    return {
      value: timezone,
      label: getCityName(timezone),
      description: [namesByArea[area], `UTC${getUtcOffset(instant, timezone)}`]
        .filter(Boolean)
        .join(' · '),
    };
  });
}
