const CURRENCIES_BY_SYMBOL: Record<string, string[]> = {
  $: ["USD", "CAD", "AUD", "NZD", "SGD", "HKD", "TWD", "MXN", "BRL", "ARS", "CLP", "COP"],
  "€": ["EUR"],
  "£": ["GBP", "EGP"],
  "¥": ["JPY", "CNY"],
  円: ["JPY"],
  "₩": ["KRW"],
  원: ["KRW"],
  won: ["KRW"],
  "₹": ["INR"],
};

/** Returns the currency that `text` names by code or symbol. A shared symbol keeps `preferred`. */
export function detectCurrency(text: string, preferred: string): string {
  const normalized = text.normalize("NFKC");
  const [code] = /[A-Z]{3}/.exec(normalized) ?? [];
  if (code) return code;
  const [, candidates = []] =
    Object.entries(CURRENCIES_BY_SYMBOL).find(([symbol]) => normalized.includes(symbol)) ?? [];
  return candidates.includes(preferred) ? preferred : (candidates[0] ?? preferred);
}
