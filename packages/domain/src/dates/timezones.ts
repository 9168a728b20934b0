// The package's main entry would bundle its data for the years up to 2499.
import moment from 'moment-timezone/moment-timezone.js';

import { ZONE_DATA } from './zoneData.generated';

moment.tz.load(ZONE_DATA);

export function isTimezone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

/** Maps each IANA zone of a country to that country's ISO 3166 code. */
export function getCountryCodesByTimezone(): Map<string, string> {
  return new Map(
    moment.tz
      .countries()
      .flatMap((code) =>
        moment.tz.zonesForCountry(code).map((name) => [name, code] as const),
      ),
  );
}

/** Lists UTC and the IANA zones that belong to a country, without legacy aliases. */
export function listTimezones(): string[] {
  return [...getCountryCodesByTimezone().keys(), 'UTC'].sort();
}

function convertToTimezone(instant: Date, timezone: string): moment.Moment {
  if (!isTimezone(timezone)) {
    throw new RangeError(`timezone "${timezone}" is not an IANA time zone`);
  }
  return moment.tz(instant, timezone);
}

/**
 * Returns the YYYY-MM-DD date of instant in timezone. It uses bundled zone
 * data, because the data on tablets is often outdated.
 */
export function getBusinessDate(instant: Date, timezone: string): string {
  return convertToTimezone(instant, timezone).format('YYYY-MM-DD');
}

/** Returns the HH:mm wall-clock time of instant in timezone. */
export function getLocalTime(instant: Date, timezone: string): string {
  return convertToTimezone(instant, timezone).format('HH:mm');
}

/** Returns the offset of timezone at instant, such as "+01:00". */
export function getUtcOffset(instant: Date, timezone: string): string {
  return convertToTimezone(instant, timezone).format('Z');
}
