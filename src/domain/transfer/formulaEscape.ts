/**
 * Text that a spreadsheet would evaluate; exports put an apostrophe before it.
 * Leading apostrophes match too, so that `unescapeFormula` is an exact inverse.
 */
export const FORMULA_START = /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r])/;

export function unescapeFormula(text: string): string {
  return text[0] === "'" && FORMULA_START.test(text) ? text.slice(1) : text;
}
