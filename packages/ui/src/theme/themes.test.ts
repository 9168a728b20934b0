import { describe, expect, it } from 'vitest';

import { accentThemes, themes } from './themes';

const WCAG_AA_CONTRAST = 4.5;

function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linearChannel =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linearChannel;
  }, 0);
}

function calculateContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', themes.light],
  ['dark', themes.dark],
  ['light accent', accentThemes.light],
  ['dark accent', accentThemes.dark],
])('%s theme', (_name, { colors, tones }) => {
  const toneEntries = Object.entries(tones);

  it.each(toneEntries)(
    'has AA contrast for %s text on its fill',
    (_tone, { text, fill }) => {
      expect(calculateContrast(text, fill)).toBeGreaterThan(WCAG_AA_CONTRAST);
    },
  );

  it.each(toneEntries.filter(([tone]) => tone !== 'onAccent'))(
    'has AA contrast for %s text on a card',
    (_tone, { text }) => {
      expect(calculateContrast(text, colors.card)).toBeGreaterThan(
        WCAG_AA_CONTRAST,
      );
    },
  );
});
