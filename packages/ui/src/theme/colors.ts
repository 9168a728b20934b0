export const lightColors = {
  page: '#F7FAFC',
  card: '#FFFFFF',
  muted: '#F1F4F7',
  divider: '#E3E8EC',
  inputBorder: '#8494A0',
  text: '#17212B',
  textSecondary: '#52626F',
  accent: '#005EB8',
  onAccent: '#FFFFFF',
  tint: '#E1F0FF',
  positive: '#006747',
  positiveFill: '#DFF5E8',
  negative: '#C21F14',
  negativeFill: '#FEF0EF',
  warning: '#7A5200',
  warningFill: '#FFF4CF',
  warningBar: '#B98200',
  chartBar: '#5B97D6',
  scrim: 'rgba(13, 19, 25, 0.48)',
  shadow: 'rgba(23, 33, 43, 0.05)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  page: '#0D1319',
  card: '#151D26',
  muted: '#1C252D',
  divider: '#2C3740',
  inputBorder: '#6B7C89',
  text: '#F4F7F8',
  textSecondary: '#B5C0C7',
  accent: '#41B6E6',
  onAccent: '#07141C',
  tint: '#163C52',
  positive: '#8FD694',
  positiveFill: '#16362A',
  negative: '#FF8178',
  negativeFill: '#4A211F',
  warning: '#F2CF5B',
  warningFill: '#3B3212',
  warningBar: '#F2CF5B',
  chartBar: '#2F7799',
  scrim: 'rgba(0, 0, 0, 0.64)',
  shadow: 'rgba(0, 0, 0, 0.2)',
};

export type Tone =
  | 'default'
  | 'secondary'
  | 'accent'
  | 'onAccent'
  | 'positive'
  | 'negative'
  | 'warning';

export interface ToneColors {
  text: string;
  fill: string;
  bar: string;
}

export function createTones(colors: Colors): Record<Tone, ToneColors> {
  return {
    default: { text: colors.text, fill: colors.muted, bar: colors.accent },
    secondary: {
      text: colors.textSecondary,
      fill: colors.muted,
      bar: colors.inputBorder,
    },
    accent: { text: colors.accent, fill: colors.tint, bar: colors.accent },
    onAccent: {
      text: colors.onAccent,
      fill: colors.accent,
      bar: colors.onAccent,
    },
    positive: {
      text: colors.positive,
      fill: colors.positiveFill,
      bar: colors.positive,
    },
    negative: {
      text: colors.negative,
      fill: colors.negativeFill,
      bar: colors.negative,
    },
    warning: {
      text: colors.warning,
      fill: colors.warningFill,
      bar: colors.warningBar,
    },
  };
}
