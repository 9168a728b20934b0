import moment from 'moment-timezone';

export function isTimezone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

/** Lists UTC and the IANA zones that belong to a country, without legacy aliases. */
export function listTimezones(): string[] {
  const names = moment.tz
    .countries()
    .flatMap((countryCode) => moment.tz.zonesForCountry(countryCode));
  return [...new Set([...names, 'UTC'])].sort();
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
