import { createDateFormatters } from './dateFormatters';

const english = createDateFormatters('en');

it('capitalises a French date title', () => {
  expect(createDateFormatters('fr').formatDateTitle('2027-01-09')).toBe(
    'Samedi 9 janvier',
  );
});

it.each([
  ['2027-01-09', '9 Jan 2027'],
  ['2027-01-01', '1 – 9 Jan 2027'],
  ['2026-01-01', '1 Jan 2026 – 9 Jan 2027'],
])('formats the range from %s as %s', (fromDate, expected) => {
  expect(english.formatDateRange({ fromDate, toDate: '2027-01-09' })).toBe(
    expected,
  );
});

it('formats an instant in the zone of the station', () => {
  expect(
    english.formatDateTime('2026-06-15T23:30:00Z', 'Africa/Casablanca'),
  ).toBe('16 Jun 2026, 00:30');
});

it('writes only the first of a month as an ordinal in French', () => {
  const { formatDate, formatDateRange } = createDateFormatters('fr');

  expect([
    formatDate('2027-01-01', 'long'),
    formatDate('2027-01-21'),
    formatDateRange({ fromDate: '2027-01-01', toDate: '2027-01-11' }),
  ]).toEqual(['vendredi 1er janvier', '21 janv. 2027', '1er – 11 janv. 2027']);
});
