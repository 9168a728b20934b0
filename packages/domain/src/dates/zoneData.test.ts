import fullData from 'moment-timezone/data/packed/latest.json';
import moment from 'moment-timezone/moment-timezone.js';
import { expect, it } from 'vitest';

import { getBusinessDate, getLocalTime } from './timezones';

const FIRST_TIME = Date.parse('1969-01-01T00:00Z');
const LAST_TIME = Date.parse('2100-12-31T23:59Z');
const MS_PER_MINUTE = 60_000;

/** Lists the zone of each name in the package's full data, aliases included. */
function listFullZones() {
  const zones = fullData.zones.map((packedZone) =>
    moment.tz.unpack(packedZone),
  );
  const aliases = fullData.links.map((link) => {
    const [target, name] = link.split('|');
    return { ...zones.find((zone) => zone.name === target)!, name: name! };
  });
  return [...zones, ...aliases];
}

it('equals the full data at both ends of every offset period from 1969 to 2100', () => {
  const mismatches = listFullZones().flatMap(({ name, untils, offsets }) =>
    offsets.flatMap((offset, index) => {
      const start = Math.max(untils[index - 1] ?? -Infinity, FIRST_TIME);
      const end = Math.min(untils[index]! - 1, LAST_TIME);
      return (start <= end ? [start, end] : [])
        .filter((time) => {
          const instant = new Date(time);
          const expected = new Date(time - offset * MS_PER_MINUTE);
          const actual = `${getBusinessDate(instant, name)}T${getLocalTime(instant, name)}`;
          return !expected.toISOString().startsWith(actual);
        })
        .map((time) => `${name} at ${time}`);
    }),
  );

  expect(mismatches).toEqual([]);
}, 60_000);
