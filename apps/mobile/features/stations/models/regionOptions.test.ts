import { CURRENCIES, getCountryCodesByTimezone } from '@forecount/domain';
import { matchesSearch } from '@forecount/ui';

import french from '@/i18n/fr/stations.json';

import { listCurrencyOptions, listTimezoneOptions } from './regionOptions';

const INSTANT = new Date('2027-01-09T12:00:00Z');

describe('listCurrencyOptions', () => {
  it('lists each valid suggestion once, before the other currencies', () => {
    const options = listCurrencyOptions(['', 'MAD', 'EUR', 'MAD'], {});

    expect(options.slice(0, 3).map(({ value }) => value)).toEqual([
      'MAD',
      'EUR',
      'AED',
    ]);
    expect(options).toHaveLength(CURRENCIES.length);
  });

  it.each([
    ['xof', ['XOF']],
    ['franc cfa', ['XAF', 'XOF']],
    ['dinar algerien', ['DZD']],
  ])('finds "%s" in French', (query, expectedCodes) => {
    const options = listCurrencyOptions([], french.currencyNames).filter(
      ({ label }) => matchesSearch(label, query),
    );

    expect(options.map(({ value }) => value)).toEqual(expectedCodes);
  });

  it('has a translated name for every currency', () => {
    expect(Object.keys(french.currencyNames)).toEqual(
      CURRENCIES.map(({ code }) => code),
    );
  });
});

describe('listTimezoneOptions', () => {
  it('lists a suggested zone first, with its city, area and offset', () => {
    const timezone = 'America/Argentina/Buenos_Aires';

    const [option] = listTimezoneOptions(
      ['', timezone],
      french.timezoneNames,
      french.countryNames,
      INSTANT,
    );

    expect(option).toEqual({
      value: timezone,
      label: 'Buenos Aires',
      description: 'Amérique · UTC-03:00',
      keywords: 'Argentine',
    });
  });

  it.each([
    ['maroc', ['Africa/Casablanca']],
    ['senegal', ['Africa/Dakar']],
    ["cote d'ivoire", ['Africa/Abidjan']],
  ])('has the country "%s" as keywords of %j only', (query, expectedZones) => {
    const options = listTimezoneOptions(
      [],
      french.timezoneNames,
      french.countryNames,
      INSTANT,
    ).filter(({ keywords = '' }) => matchesSearch(keywords, query));

    expect(options.map(({ value }) => value)).toEqual(expectedZones);
  });

  it('has a translated name for every country', () => {
    expect(new Set(Object.keys(french.countryNames))).toEqual(
      new Set(getCountryCodesByTimezone().values()),
    );
  });
});
