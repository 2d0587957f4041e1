/** The first characters that OWASP's "CSV Injection" lists. Some programs skip spaces before them. */
const FORMULA_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
const MONTH_NAME_PATTERN =
  /\b(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)(?![a-z])/i;
const NUMERIC_TEXT_PATTERN = /^[\d\s.,:/%$€£()-]+(?:e[+-]?\d+|[ap]m)?$/i;
/** Excel shows an integer of up to 11 digits as it was written. */
const STABLE_INTEGER_PATTERN = /^(?:0|[1-9]\d{0,10})$/;

/** Returns true for text such as "001", "4/10" or "May 5", which Excel rewrites as a number or a date even in quotes. */
export function isRewrittenBySpreadsheet(text: string): boolean {
  return (
    /\d/.test(text) &&
    !STABLE_INTEGER_PATTERN.test(text) &&
    NUMERIC_TEXT_PATTERN.test(text.replace(MONTH_NAME_PATTERN, ''))
  );
}

/** Leading apostrophes are skipped, so that text which already looks escaped is escaped again and stays distinct. */
function requiresEscape(text: string): boolean {
  const bareText = text.replace(/^'+/, '');
  return FORMULA_PATTERN.test(bareText) || isRewrittenBySpreadsheet(bareText);
}

/** Puts an apostrophe before text that a spreadsheet would evaluate. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** Puts an apostrophe before text that a spreadsheet would evaluate or rewrite. */
export function escapeCell(text: string): string {
  return requiresEscape(text) ? `'${text}` : text;
}

/** The inverse of `escapeCell`. Any other apostrophe stays, as in "'86 Fleer". */
export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && requiresEscape(cell) ? cell.slice(1) : cell;
}

/** Writes a card, serial or certificate number as collectors do, "#4/10", which a spreadsheet keeps as text. */
export function addNumberSign(
  identifier: string | null | undefined,
): string | null {
  return identifier ? `#${identifier}` : null;
}

export function removeNumberSign(cell: string): string {
  return cell.replace(/^#\s*/, '');
}
