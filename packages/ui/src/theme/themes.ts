import {
  createTones,
  darkColors,
  lightColors,
  type Colors,
  type Tone,
  type ToneColors,
} from './colors';
import { fonts, radius, sizes, spacing, typography } from './tokens';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  fonts: typeof fonts;
  radius: typeof radius;
  sizes: typeof sizes;
  spacing: typeof spacing;
  typography: typeof typography;
}

function createTheme(colorScheme: ColorScheme, colors: Colors): Theme {
  const tones = createTones(colors);
  return {
    colorScheme,
    colors,
    tones,
    fonts,
    radius,
    sizes,
    spacing,
    typography,
  };
}

function createAccentTheme({ colorScheme, colors }: Theme): Theme {
  const { accent, onAccent } = colors;
  return createTheme(colorScheme, {
    ...colors,
    card: accent,
    muted: accent,
    divider: colors.chartBar,
    text: onAccent,
    textSecondary: onAccent,
    accent: onAccent,
    onAccent: accent,
    tint: accent,
    positive: onAccent,
    positiveFill: accent,
    negative: onAccent,
    negativeFill: accent,
    warning: onAccent,
    warningFill: accent,
  });
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light', lightColors),
  dark: createTheme('dark', darkColors),
};

/** For content on the accent colour, where only onAccent has enough contrast. */
export const accentThemes: Record<ColorScheme, Theme> = {
  light: createAccentTheme(themes.light),
  dark: createAccentTheme(themes.dark),
};
