import { readFileSync } from 'node:fs';
import { create as createFont } from 'fontkit';
import type { Font } from 'fontkit';

/** The standard PDF fonts cover only Western European letters. */
export const PDF_FONTS = {
  regular: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

const font = createFont(readFileSync(PDF_FONTS.regular)) as Font;

/** Writes each character that the font lacks as its code point, such as `[U+738B]`. */
export function escapeMissingGlyphs(text: string): string {
  return text.replace(/./gu, (character) => {
    const codePoint = character.codePointAt(0)!;
    if (font.hasGlyphForCodePoint(codePoint)) return character;
    if (/\s/.test(character)) return ' ';
    return `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;
  });
}
