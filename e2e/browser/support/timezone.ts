/** Returns a zone that is at least three hours from midnight, so that the business date cannot change during a test. */
export function getDaytimeTimezone() {
  return new Date().getUTCHours() < 12 ? 'Asia/Bangkok' : 'America/Lima';
}
