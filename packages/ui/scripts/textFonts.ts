import { createSubset } from './createSubset';

const WEIGHT_NAMES = ['400Regular', '500Medium', '600SemiBold', '700Bold'];

/** Inclusive. The device draws any other character in its system font. */
const CODE_POINT_RANGES = [
  [0x0020, 0x036f], // Latin to Extended-B, IPA (ɓ ɗ ɛ ɔ), combining accents
  [0x1e00, 0x1eff], // Latin Extended Additional (ẹ ọ ṣ)
  [0x2000, 0x206f], // Punctuation and spaces
  [0x2070, 0x209f], // Superscripts and subscripts
  [0x20a0, 0x20cf], // Currency signs
  [0x2100, 0x214f], // Letterlike symbols (№ ℓ ™)
  [0x2190, 0x2193], // Arrows
  [0x2212, 0x2212], // Minus sign
  [0x2248, 0x2265], // Comparison signs
  [0x25b2, 0x25bc], // Triangles
  [0x2c60, 0x2c7f], // Latin Extended-C
  [0xa720, 0xa7ff], // Latin Extended-D
] as const;

function listCodePoints(): number[] {
  return CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
}

/** Returns the subset of each Inter weight, by output path. */
export async function buildTextFonts(): Promise<Map<string, Buffer>> {
  const contentsByPath = new Map<string, Buffer>();
  for (const weightName of WEIGHT_NAMES) {
    const fileName = `Inter_${weightName}.ttf`;
    const fontSpecifier = `@expo-google-fonts/inter/${weightName}/${fileName}`;
    contentsByPath.set(
      `assets/fonts/${fileName}`,
      await createSubset(fontSpecifier, listCodePoints()),
    );
  }
  return contentsByPath;
}
