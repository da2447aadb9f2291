/** Converts full-width and Arabic-Indic digits and separators to ASCII, and trims. */
function normalizeDigits(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace("٫", ".")
    .trim();
}

/**
 * Parses a non-negative number with no grouping, and `.` or `,` before at most two decimals. Three
 * decimals are rejected because `1,000` may be a grouped thousand.
 */
export function parseDecimal(text: string): number | undefined {
  const normalized = normalizeDigits(text).replace(",", ".");
  return /^(\d+(\.\d{0,2})?|\.\d{1,2})$/.test(normalized) ? Number(normalized) : undefined;
}

const CURRENCY_AFFIX = /^([A-Za-z]{0,2}[$€£¥₩₹]|[A-Z]{3})|([$€£¥₩₹원円]|[A-Z]{3}|won)$/g;
const GROUPED_AMOUNT = /^([1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d{0,3}))?$/;

/**
 * Parses a money amount with optional grouping and currency symbol. Returns `undefined` for
 * malformed `text`, and for one `decimalSeparator` before exactly three digits (`1.250` where
 * `decimalSeparator` is `.`), which is ambiguous.
 */
export function parseAmount(text: string, decimalSeparator: string): number | undefined {
  const normalized = normalizeDigits(text)
    .replace(/[\s'’]/g, "")
    .replace(CURRENCY_AFFIX, "");
  const [, integerPart, groupSeparator, fraction] = GROUPED_AMOUNT.exec(normalized) ?? [];
  if (integerPart === undefined || groupSeparator === undefined) return parseDecimal(normalized);

  const groups = integerPart.split(groupSeparator);
  const isAmbiguous =
    groupSeparator === decimalSeparator && groups.length === 2 && fraction === undefined;
  return isAmbiguous ? undefined : Number(`${groups.join("")}.${fraction ?? ""}`);
}

/** Formats `value` as editable text that `parseDecimal` and `parseAmount` read back. */
export function toInputText(value: number | undefined, decimalSeparator: string): string {
  return value === undefined ? "" : String(value).replace(".", decimalSeparator);
}
