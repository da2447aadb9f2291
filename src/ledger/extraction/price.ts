import type { Price } from "@/types/pass";

import type { ContractDocument } from "./document";
import { type Finding, selectBest } from "./findings";
import { findAmounts, type MoneyMention } from "./money";
import { compose, findLastLabel, matchAny, removeMatches } from "./patterns";

/** An amount far below another possible price is an extra fee. */
const MIN_SHARE_OF_LARGEST = 0.25;

const PRICE_WORD = matchAny(
  /\b(?:price|fees?|costs?|amount|tuition|investment|dues|sum|charge|payment|value)\b/,
  /금액|가격|비용|요금|대금|회비|판매가|(?:수강|수업|이용|강습|레슨|교습|과외|교육)[료비]/,
);
const PAID_WORD =
  /\b(?:paid|payable|due|charged|received|pays?)\b|(?:결제|납부|입금|승인|청구|받은)액?/;
const LABEL_END = compose`(?: ?(?:${PRICE_WORD}|${PAID_WORD}))*`;
const UNIT = /(?:session|class|lesson|visit|hour|hr|week|month|mo)\b/;
const EXTRA_ITEM = matchAny(
  /\b(?:registration|enrol+ment|joining|initiation|admin\w*|sign-up|booking|transfer) (?:fee|charge)/,
  /\b(?:locker|towel|materials?|\w*books|late|cancel\w*|no-show|freez\w*|lost|replace\w*|guests?)\b/,
  /\b(?:extension|rental|hire|key|socks|assessment|insurance)\b|연장|대여|재발급/,
  /가입비|입회[비금]|입학금|교재비?|재료비|[락라]커|사물함|운동복|수수료|위약금|양도|보증금/,
);
const UNRELATED_ITEM = matchAny(
  EXTRA_ITEM,
  compose`(?:per|each|single|extra|additional) (?:[a-z]+ )?${UNIT}`,
  /\b(?:unit|rate|hourly|monthly|weekly|drop-in|tax|vat|[gh]st|discount|sav(?:ed?|ings?))\b|@/,
  /\b(?:regular(?:ly)?|list|original|usual(?:ly)?|normal(?:ly)?|was|worth|instead of|change)\b/,
  /회당|(?<!\d)1회|시간당|단가|정상가?|정가|할인|부가세|세액|공급가액?|과세|거스름/,
);

const LABELS = {
  final: matchAny(
    compose`(?:grand total|(?:final|net|discounted) (?:total|${PRICE_WORD})|after discount)${LABEL_END}`,
    compose`(?:최종|실결제|실납부|할인가|할인적용가?|할인후)${LABEL_END}`,
  ),
  paid: compose`(?:total |총)?(?:amount )?${PAID_WORD}${LABEL_END}`,
  total: compose`(?:\btotal(?: [a-z]+ ${PRICE_WORD})?|합계|총액|총(?!\d+회)(?:계약|등록)?)${PRICE_WORD}?(?: ${PRICE_WORD})?`,
  price: compose`${PRICE_WORD}|\bfor $`,
  subtotal: /sub-? ?total|소계/,
  installment: compose`(?:deposit|balance|instal+ments?|down payment|payments of|계약금(?!액)|예약금|선금|잔금|잔액|미수금|미납)${LABEL_END}`,
  unrelated: compose`${UNRELATED_ITEM}(?: (?:is|are|will be))?${LABEL_END}(?: for $)?`,
};
const SCORES = {
  final: 7,
  paid: 6,
  total: 5,
  price: 4,
  subtotal: 3,
  unlabelled: 1,
  installment: 0,
  unrelated: 0,
};

/** Text between a label and its amount that is not the label: "Total (incl. VAT)". */
const LABEL_ASIDE =
  /\([^)]*\)|\b(?:inc\w*|with) (?:[\d.]+% )?(?:tax|vat|[gh]st)|(?:부가세|vat)포함/;
const UNRELATED_AFTER = matchAny(
  compose`^ ?(?:(?:per|an?|/) ?(?:[\w-]+ )?${UNIT}|each\b|monthly|[x×] ?\d|/1?[회월])`,
  compose`^ (?:off\b|deposit|(?!was|@)${UNRELATED_ITEM}(?![:\s]+\W?\d))`,
  /^[을를이가은는의]?(?:할인|부과|공제|추가|별도|위약금|수수료|씩)/,
);
const UNRELATED_BEFORE = /(?:^|\s)-$|[x×] $|(?<![\d개])월$/;
const TOTAL_AFTER = /^ (?:in (?:total|all)|altogether|total\b(?![:\s]+\W?\d))/;
const POLICY = /refund|cancel|penalty|liab|damage|환불|취소|해지/;

function getRole({ label, after, sentence }: MoneyMention): keyof typeof SCORES {
  if (UNRELATED_AFTER.test(after) || UNRELATED_BEFORE.test(label)) return "unrelated";
  if (TOTAL_AFTER.test(after)) return "total";
  const role = findLastLabel(removeMatches(label, LABEL_ASIDE), LABELS);
  if (role === undefined) return POLICY.test(sentence) ? "unrelated" : "unlabelled";
  // The subject of "An extension costs $30" comes before the label.
  const subject = label.split(/\t(?=.*[a-z가-힣])|[,;] /).at(-1) ?? "";
  return role === "price" && (POLICY.test(subject) || EXTRA_ITEM.test(subject))
    ? "unrelated"
    : role;
}

/** Finds the price of the whole pass. `preferredCurrency` resolves a shared symbol such as `$`. */
export function extractPrice(
  document: ContractDocument,
  preferredCurrency: string,
): Finding<Price> | undefined {
  const amounts = findAmounts(document, preferredCurrency)
    .map((mention) => ({ ...mention, role: getRole(mention) }))
    .filter(({ role, hasCurrency }) => hasCurrency || role !== "unlabelled");
  const isPaidInPart = amounts.some(({ role }) => role === "installment");

  const largestAmount = Math.max(
    ...amounts.map(({ price, role, hasCurrency }) =>
      hasCurrency && SCORES[role] > 0 ? price.amount : 0,
    ),
  );

  return selectBest(
    amounts
      .filter(({ price }) => price.amount >= largestAmount * MIN_SHARE_OF_LARGEST)
      .filter(({ role, label }) => role !== "paid" || !isPaidInPart || LABELS.total.test(label))
      .map(({ price, sourceLine, role }) => ({ value: price, sourceLine, score: SCORES[role] })),
  );
}
