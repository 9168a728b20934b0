import { MAX_CHART_BYTE_COUNT, parseTankChart } from './parseTankChart';

const LITRES = { productUnit: 'L' };
const EXPECTED_TABLE = [
  { height: '0', volume: '0' },
  { height: '10.5', volume: '410' },
  { height: '120', volume: '9400' },
];

it.each([
  ['commas and no header', '0,0\n10.5,410\n120,9400'],
  ['semicolons and decimal commas', '0;0\n10,5;410\n120;9400'],
  ['tabs', '0\t0\n10,5\t410\n120\t9 400'],
  ['spaces', 'Height (mm)  Volume (L)\n 0   0\n105 410\n1200 9400'],
  ['a byte order mark and CRLF', '\uFEFF0;0\r\n10,5;410\r\n120;9400\r\n'],
  [
    'titles and blank rows',
    'Cuve 1, gazole\nCuve;1;Capacité;30000\n\nHauteur;Volume\n0;0\n;\n10,5;410\n120;9400',
  ],
  ['quoted grouped thousands', '0,0\n10.5,410\n120,"9,400"'],
  ['dots that group thousands', '0;0\n10,5;410\n120;9.400'],
  ['a legacy encoding', 'Hauteur;Quantit\uFFFD\n0;0\n10,5;410\n120;9\uFFFD400'],
  [
    'millimetres and cubic metres',
    'Hauteur (mm);Volume (m³)\n0;0\n105;0,410\n1200;9,400',
  ],
  [
    'units in words',
    'Height in metres,Volume in cubic metres\n0,0\n0.105,0.41\n1.2,9.4',
  ],
  ['a row of units', 'Height,Volume (m³)\nmm,-\n0,0\n105,0.41\n1200,9.4'],
  ['units in the cells', '0 L;0 mm\n410 L;105 mm\n9 400 L;1200 mm'],
  ['swapped columns', 'Litres,Dip\n0,0\n410,10.5\n9400,120'],
  [
    'other columns',
    'No.,Height,Ullage (L),Volume (L)\n1,0,9400,0\n2,10.5,8990,410\n3,120,0,9400',
  ],
  ['descending order', '120;9400\n10,5;410\n0;0'],
  [
    'a repeated header and row',
    'cm;L\n0;0\n10,5;410\ncm;L\n10,5;410\n120;9400',
  ],
  [
    'a total and a note',
    'Tank,cm,L\nA,0,0\nA,10.5,410\nA,120,9400\nTotal,130.5,9810\nPrinted in 2026',
  ],
  ['scientific notation', '0,0\n1.05E+01,4.1E+02\n1.2E+02,9.4E+03'],
  ['computed decimals', '0,0\n10.5,409.99999999999994\n120,9400'],
])('reads a chart with %s', (_description, text) => {
  const { calibrationTable, error } = parseTankChart(text, LITRES);

  expect(error ?? calibrationTable).toEqual(EXPECTED_TABLE);
});

it.each([
  ['falling_volume', 6, 'Tank 1\n\ncm;L\n0;0\n10;500\n20;400'],
  ['falling_volume', 1, '20;400\n10;500\n0;0'],
  ['duplicate_height', 3, '0;0\n10;400\n10;500'],
  ['ambiguous_number', 2, '0;0\n120;9,400'],
  ['ambiguous_number', 3, '0.5;0\n10,5;410\n120;9,400'],
  ['ambiguous_unit', 2, 'Height (cm);Volume\nmm;L\n0;0\n10;400'],
  ['invalid_number', 3, '0;0\n10;400\n2O;5OO'],
  ['invalid_number', 2, 'cm;L\n#DIV/0!;0\n10;400\n20;500'],
  ['invalid_number', 2, '0;0\n10;-400\n20;500'],
  ['missing_value', 3, '0;0\n10;400\n20'],
  ['extra_value', 3, '0,0\n10,400\n120,9,400'],
  ['extra_value', 2, '0 0\n120 9 400'],
  ['unknown_columns', 1, '1;0;0\n2;10;400'],
  ['unknown_columns', 1, 'cm;L;cm;L\n0;0;20;900\n10;400;30;1500'],
  ['unclosed_quote', 3, '0;0\n10;400\n"20;500\n30;600'],
  ['height_too_large', 2, '0;0\n1200;9400'],
  ['volume_too_large', 2, '0;0\n120;100000000'],
])('reports %s on row %i of %j', (code, rowNumber, text) => {
  expect(parseTankChart(text, LITRES).error).toMatchObject({
    code,
    details: { rowNumber },
  });
});

it.each([
  ['too_few_rows', ''],
  ['too_few_rows', 'Height;Volume\n0;0'],
  ['unsupported_unit', 'cm;gallons\n0;0\n10;400'],
  ['not_text', 'PK\u0003\u0004\u0000'],
  ['too_many_rows', '1;1\n'.repeat(4001)],
  ['file_too_large', '1'.repeat(MAX_CHART_BYTE_COUNT + 1)],
])('reports %s', (code, text) => {
  expect(parseTankChart(text, LITRES).error?.code).toBe(code);
});

it.each([
  ['grouping', '9400'],
  ['decimal', '9.4'],
] as const)(
  'reads an ambiguous number as %s when told to',
  (separatorRole, expectedVolume) => {
    const result = parseTankChart('0;0\n120;9,400', {
      ...LITRES,
      separatorRole,
    });

    expect(result.calibrationTable?.at(-1)?.volume).toBe(expectedVolume);
  },
);

it('applies the chosen height unit when the text names none', () => {
  expect(
    parseTankChart('0;0\n105;410\n1200;9400', { ...LITRES, heightUnit: 'mm' }),
  ).toEqual({
    calibrationTable: EXPECTED_TABLE,
    isHeightUnitMissing: true,
  });
});

it('keeps gallons for a product that is sold in gallons', () => {
  const result = parseTankChart('Inches,Gallons\n0,0\n10,400', {
    productUnit: 'gal',
  });

  expect(result.calibrationTable?.at(-1)).toEqual({
    height: '25.4',
    volume: '400',
  });
});
