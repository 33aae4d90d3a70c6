/**
 * Text that gets a leading apostrophe on export, because a spreadsheet would evaluate it. Text that
 * has such apostrophes already gets one more, so that the import can always remove exactly one.
 */
export const FORMULA_PATTERN = /^'*[=+\-@]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
