import { create as createFont } from 'fontkit';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

// pdfkit's built-in fonts have no rupee sign.
export const FONT_FILES = {
  regular: readFileSync(
    require.resolve('@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf'),
  ),
  bold: readFileSync(require.resolve('@expo-google-fonts/lexend/700Bold/Lexend_700Bold.ttf')),
};

const regularFont = createFont(FONT_FILES.regular);
const printableCodePoints = new Set('characterSet' in regularFont ? regularFont.characterSet : []);

/** Whether the PDF font has a glyph for every character of `text`. */
export function isPrintable(text: string): boolean {
  return [...text.replace(/\r?\n/g, '')].every((character) =>
    printableCodePoints.has(character.codePointAt(0) ?? 0),
  );
}
