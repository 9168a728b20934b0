import Papa from 'papaparse';

import type { Language } from '@/i18n/languages';

import {
  createAmountCell,
  createNumberCell,
  writeCsv,
  type CsvRow,
} from './csv';

async function listChunks(language: Language, batches: CsvRow[][]) {
  const chunks = [];
  for await (const chunk of writeCsv(language, ['A', 'B'], batches)) {
    chunks.push(chunk);
  }
  return chunks;
}

async function writeRow(language: Language, ...row: CsvRow) {
  const chunks = await listChunks(language, [[row]]);
  return chunks[1]!.trimEnd();
}

it('starts with a byte order mark and the header', async () => {
  expect(await listChunks('fr', [])).toEqual(['\uFEFFA;B\r\n']);
});

it('writes one chunk per batch, and none for an empty batch', async () => {
  const chunks = await listChunks('en', [[['a', 'b']], [], [['c', null]]]);

  expect(chunks.slice(1)).toEqual(['a,b\r\n', 'c,\r\n']);
});

it.each([
  [5000, 'XOF', '5000'],
  [123456700, 'MAD', '1234567.00'],
  [5630, 'TND', '5.630'],
  ['131.9', 'EUR', '1.319'],
])(
  'writes %s minor units of %s as %s',
  async (minorUnits, currency, expected) => {
    expect(await writeRow('en', createAmountCell(minorUnits, currency))).toBe(
      expected,
    );
  },
);

it('uses semicolons and decimal commas in French, and keeps accents', async () => {
  expect(await writeRow('fr', 'Dépôt', createNumberCell('3000.5'))).toBe(
    'Dépôt;3000,5',
  );
});

it.each([
  ['en', ','],
  ['fr', ';'],
] as const)(
  'keeps quotes, separators and a line break in one cell in %s',
  async (language, delimiter) => {
    const note = 'Said "urgent"; paid, late\nsecond line';
    const text = await writeRow(language, note, 'next');

    expect(Papa.parse(text, { delimiter }).data).toEqual([[note, 'next']]);
  },
);

it('keeps a formula as text and a negative amount as a number', async () => {
  expect(await writeRow('fr', '=1+1', createAmountCell(-1250, 'EUR'))).toBe(
    "'=1+1;-12,50",
  );
});

it.each([
  '+212 6',
  '-5 left',
  '@home',
  '004512',
  '1234567890123456',
  '12E3',
  '3/12',
])('marks %s as text', async (text) => {
  expect(await writeRow('en', text)).toBe(`'${text}`);
});

it('leaves an ISO date unmarked', async () => {
  expect(await writeRow('en', '2027-01-09')).toBe('2027-01-09');
});
