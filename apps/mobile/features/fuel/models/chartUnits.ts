export const CHART_AXES = ['height', 'volume'] as const;
export type ChartAxis = (typeof CHART_AXES)[number];

export interface ChartUnit {
  axis: ChartAxis;
  /** Centimetres or litres in one unit; null when no single factor exists. */
  factor: string | null;
  pattern: RegExp;
}

// "." stands for an accent or "³", which a file in a legacy encoding loses.
export const HEIGHT_UNITS = {
  cm: { axis: 'height', factor: '1', pattern: /^(cm|centim.t(re|er)s?)$/ },
  mm: { axis: 'height', factor: '0.1', pattern: /^(mm|millim.t(re|er)s?)$/ },
  m: { axis: 'height', factor: '100', pattern: /^(m|m.t(re|er)s?)$/ },
} satisfies Record<string, ChartUnit>;
export type HeightUnitName = keyof typeof HEIGHT_UNITS;

const CHART_UNITS: ChartUnit[] = [
  ...Object.values(HEIGHT_UNITS),
  { axis: 'height', factor: '10', pattern: /^(dm|d.cim.t(re|er)s?)$/ },
  { axis: 'height', factor: '2.54', pattern: /^(in|inch|inches|pouces?)$/ },
  { axis: 'height', factor: '30.48', pattern: /^(ft|feet|pieds?)$/ },
  {
    axis: 'volume',
    factor: '1',
    pattern: /^(l|ltr?s?|lit(re|er)s?|dm[3\uFFFD])$/,
  },
  { axis: 'volume', factor: '100', pattern: /^(hl|hectolit(re|er)s?)$/ },
  {
    axis: 'volume',
    factor: '1000',
    pattern: /^(m[3\uFFFD]|kl|kilolit(re|er)s?)$/,
  },
  // US and imperial gallons differ, and mass depends on density.
  { axis: 'volume', factor: null, pattern: /^gal(lon)?s?$/ },
  { axis: 'volume', factor: null, pattern: /^kgs?$/ },
];

const AXIS_NAMES: Record<ChartAxis, RegExp> = {
  height: /^(h|(height|hauteur|dip|depth|level|niveau|jauge|jaugeage|pige)s?)$/,
  volume: /^(v|vol|volumes?|capacit.|contenance|contents?|quantit.|litrage)$/,
};

/** Splits text into lower-case words, without the preposition in "height in cm". */
function splitWords(text: string): string[] {
  return text
    .normalize('NFKC')
    .replace(/([a-z]{3})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/\bin\s+(?=\S)|\^/g, '')
    .replace(/cubic m(et(re|er)s?)?\b|m.tres? cubes?/g, 'm3')
    .split(/[^\p{L}\d'’\uFFFD]+/u)
    .filter(Boolean);
}

/** Lists the units that text names, such as "Height (mm)". */
export function listUnits(text: string): ChartUnit[] {
  const words = splitWords(text);
  return CHART_UNITS.filter((unit) =>
    words.some((word) => unit.pattern.test(word)),
  );
}

export function findUnit(text: string, axis: ChartAxis): ChartUnit | undefined {
  return listUnits(text).find((unit) => unit.axis === axis);
}

/** Finds the axis that a column name such as "Hauteur" stands for. "Volume at dip" is a volume. */
export function findNamedAxis(text: string): ChartAxis | undefined {
  return splitWords(text).flatMap((word) =>
    CHART_AXES.filter((axis) => AXIS_NAMES[axis].test(word)),
  )[0];
}
