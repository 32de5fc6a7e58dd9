/** NFKC maps the full-width digits and punctuation of East Asian keyboards to ASCII. */
const normalizeInput = (text: string): string => text.normalize('NFKC').trim();

/** Parses digits with optional thousands commas. Returns `null` for any other text. */
export function parseWholeNumber(text: string): number | null {
  const input = normalizeInput(text);
  return /^(\d+|\d{1,3}(,\d{3})+)$/.test(input) ? Number(input.replaceAll(',', '')) : null;
}

/** Parses a non-negative number with a decimal point or comma. Returns `null` for any other text. */
export function parseDecimal(text: string): number | null {
  const input = normalizeInput(text);
  return /^\d+([.,]\d*)?$/.test(input) ? Number(input.replace(',', '.')) : null;
}
