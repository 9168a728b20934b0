import { expect, it } from 'vitest';

import { filterOptions, matchesSearch } from './options';

it.each([
  ['Dépôt Nord', 'depot'],
  ['Depot Nord', 'DÉPÔT'],
  ['Dépôt Nord', ' nord  dep '],
  ['America/New_York', 'new york'],
  ['Côte d’Ivoire', "d'ivoire"],
])('matches %j with the query %j', (text, query) => {
  expect(matchesSearch(text, query)).toBe(true);
});

it('requires every word of the query', () => {
  expect(matchesSearch('Dépôt Nord', 'depot sud')).toBe(false);
});

it('filters options by description as well as label', () => {
  const dirham = { value: 'MAD', label: 'MAD', description: 'Moroccan dirham' };
  const euro = { value: 'EUR', label: 'EUR' };

  expect(filterOptions([dirham, euro], 'dirham')).toEqual([dirham]);
});

it('filters options by keywords', () => {
  const dakar = { value: 'Africa/Dakar', label: 'Dakar', keywords: 'Sénégal' };
  const paris = { value: 'Europe/Paris', label: 'Paris' };

  expect(filterOptions([dakar, paris], 'senegal')).toEqual([dakar]);
});
