const PLAIN_CHARACTERS = '0123456789+-';
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻';
const SUBSCRIPT_CHARACTERS = '₀₁₂₃₄₅₆₇₈₉₊₋';

// A run of rich text is `<r><rPr>…<vertAlign val="superscript"/>…</rPr><t>8</t></r>`.
const SCRIPT_RUN_PATTERN =
  /(<vertAlign val="(super|sub)script" ?\/>(?:<[^<>]*\/>){0,15}<\/rPr><t[^<>]*>)([^<]*)/g;

/**
 * Writes raised and lowered digits in workbook XML as Unicode characters. The converter drops
 * rich-text formatting, so it would read 10⁸ as 108.
 */
export function replaceScriptRuns(xml: string): string {
  return xml.replace(SCRIPT_RUN_PATTERN, (_run, markup: string, position: string, text: string) => {
    const characters = position === 'super' ? SUPERSCRIPT_CHARACTERS : SUBSCRIPT_CHARACTERS;
    // An escape such as `&#10;` or `_x000D_` is matched whole, and so stays unchanged.
    const scriptText = text.replace(
      /&#\w+;|_x\w{4}_|[\d+-]/g,
      (token) => characters[PLAIN_CHARACTERS.indexOf(token)] ?? token,
    );
    return markup + scriptText;
  });
}
