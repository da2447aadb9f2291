import type { Price } from "@/types/pass";
import { detectCurrency } from "@/utils/currency";
import { parseAmount } from "@/utils/parseNumber";

import { type ContractDocument, findMentions, type Mention } from "./document";
import { compose, listMatches, matchAny } from "./patterns";

const CURRENCY_CODE =
  /(?<![a-z])(?:usd|cad|aud|nzd|sgd|hkd|eur|gbp|chf|sek|nok|dkk|pln|jpy|cny|krw|inr|aed|zar|mxn|php|thb|myr)(?![a-z])/;
/** Spellings that `detectCurrency` does not resolve. `₩` is often recognized as `W` or `\`. */
const CURRENCY_ALIASES = {
  USD: /\bus\$/,
  CAD: /\bca?\$/,
  AUD: /\bau?\$/,
  NZD: /\bnz\$/,
  SGD: /\bsg?\$/,
  HKD: /\bhk\$/,
  EUR: /\beuros?\b/,
  GBP: /\bpounds\b/,
  INR: /\brs\b|\brupees\b/,
  KRW: /(?:\bw|\\)(?= ?\d+,\d{3})/,
  $: /\bdollars\b/,
};
const CURRENCY = matchAny(
  CURRENCY_CODE,
  ...Object.values(CURRENCY_ALIASES),
  /[$€£¥₩₹원円]|\bwon\b(?!')/,
);

const KOREAN_MULTIPLIERS: Partial<Record<string, number>> = { 백만: 1e6, 만: 1e4, 천: 1e3 };
const KOREAN_TERM = /([\d,.]+)(백만|만|천)?/;
const KOREAN_NUMBER = /(?:\d[\d,.]*(?:백만|만|천))+(?:[\d,]+(?=원))?/;
const GROUPED_NUMBER =
  /\d{1,3}(?:(?:,\d\d)*(?:[,.']\d{3})+|(?: \d{3})+(?=[.,]\d\d|원| €))(?:[.,]\d\d)?/;
const NUMBER = compose`(?<![\d.,])(?:${KOREAN_NUMBER}|${GROUPED_NUMBER}|\d+(?:[.,]\d\d)?)(?![.,]?\d|%)`;
/** Without a currency, only a number that is formatted as money and ends its cell counts. */
const BARE_NUMBER = compose`(?<![\d.,/~-] ?)(?:${GROUPED_NUMBER}|\d+\.\d\d)(?=[\t\n]| ?\()`;
const MONEY = compose`(?<prefix>(?!원)${CURRENCY})\s?\$?(?<prefixed>${NUMBER})|(?<suffixed>${NUMBER}) ?(?<suffix>원|${CURRENCY}(?! ?\d))|(?<bare>${BARE_NUMBER})`;

/** Won prices are round and large, so any other amount was misrecognized ("80만" as "809"). */
const MIN_WON = 5000;
const WON_STEP = 10;

export interface MoneyMention extends Mention {
  price: Price;
  /** False if the currency was taken from elsewhere in the document. */
  hasCurrency: boolean;
}

function parsePrintedAmount(text: string): number {
  // With no decimal separator given, `1.250` and `1,250` are both read as grouped thousands.
  return listMatches(text.replace(/[ ']/g, ""), KOREAN_TERM).reduce(
    (sum, [, digits = "", unit = ""]) =>
      sum + (parseAmount(digits, "") ?? NaN) * (KOREAN_MULTIPLIERS[unit] ?? 1),
    0,
  );
}

function resolveCurrency(text: string, preferred: string): string {
  const [alias] = Object.entries(CURRENCY_ALIASES).find(([, name]) => name.test(text)) ?? [];
  const code = CURRENCY_CODE.exec(text)?.[0].toUpperCase();
  return detectCurrency(code ?? alias ?? text, preferred);
}

function isPlausible({ amount, currency }: Price): boolean {
  return currency === "KRW" ? amount >= MIN_WON && amount % WON_STEP === 0 : amount > 0;
}

export function findAmounts(document: ContractDocument, preferredCurrency: string): MoneyMention[] {
  const documentCurrency = document.isKorean
    ? "KRW"
    : resolveCurrency(document.text, preferredCurrency);

  return findMentions(document, MONEY)
    .map((mention) => {
      const { prefix = "", prefixed, suffix = "", suffixed, bare } = mention.groups;
      const digits = prefixed ?? suffixed ?? bare ?? "";
      const currency = resolveCurrency(`${prefix} ${digits} ${suffix}`, documentCurrency);
      // Won has no decimals, so a period before three digits is a misrecognized comma.
      const amountText = currency === "KRW" ? digits.replace(/\.(?=\d{3})/g, ",") : digits;
      const price = { amount: parsePrintedAmount(amountText), currency };
      return { ...mention, price, hasCurrency: bare === undefined };
    })
    .filter(({ price }) => isPlausible(price));
}
