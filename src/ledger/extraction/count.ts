import { MAX_COUNT } from "@/types/primitives";

import { type ContractDocument, findMentions, type Mention } from "./document";
import { type Candidate, type Finding, selectBest } from "./findings";
import { compose, matchAny } from "./patterns";

const UNIT = matchAny(
  /(?:session|lesson|visit|credit|workout|appointment|swim|ride|climb|tutorial|admission)s?\b/,
  /(?:class|punch)(?:es)?\b|entr(?:y|ies)\b/,
);
const BUNDLE = /(?:pack(?:age)?|pass|card|block|bundle|series|course|book)\b/;
const MEASURE = /(?:min(?:ute)?|h(?:ou)?r|day|week|month|year)s?\b|[ap]m\b/;
const FUNCTION_WORD = /(?:a|an|the|of|for|per|to|in|on|at|is|are|each|before|your|any)\b/;
/** A word between a count and its unit: "private", "45-minute". */
const MODIFIER = compose`\d+[- ]?${MEASURE}|(?!${FUNCTION_WORD}|${MEASURE})[a-z][a-z&/-]*,?`;
const COUNT = compose`(?<![\d$€£₩#/]|\d[.,:-]|[a-z]-)(?<count>\d{1,3})(?![\d%]|[.,:/]\d)`;
const KOREAN_UNIT = /회(?!원(?!권)|당|비|사)|세션|타임|차시|번(?=의?(?:수업|레슨|강습))/;
const COUNT_LABEL = matchAny(
  compose`(?:number|no|#) of (?:[a-z]+ ){0,2}${UNIT}(?: [a-z]+){0,3}`,
  compose`(?:^|[\n\t])(?:[a-z]+ ){0,2}${UNIT}(?<=s)(?: [a-z]+){0,3}`,
  /\bqty|quantity|\bcount|purchased|pack(?:age)? size|횟수|회차|수량|세션수|수업수/,
);

const COUNT_FORMATS = [
  compose`${COUNT}(?: ?\+ ?\d+)?(?: ?[x×] ?|[- ]?)(?:${MODIFIER} ){0,4}?${UNIT}`,
  compose`${COUNT}[- ]?(?:pack|pk)\b`,
  compose`${COUNT} ?[x×] ?\d+[- ]?${MEASURE}`,
  compose`(?<=${BUNDLE} of )${COUNT}(?![- ]?${MEASURE})`,
  compose`(?<=${UNIT}(?: \([^)]*\))?\s[x×] ?)${COUNT}`,
  compose`${COUNT}(?:\+\d+)?[\s)]*${KOREAN_UNIT}`,
  compose`(?<=${COUNT_LABEL}[:\s]{0,3})${COUNT}(?=[\t\n]| ?[(+x×]| of \d+[- ]?${MEASURE})`,
];

const FREQUENCY_BEFORE = /(?:주|연|연간|매월|(?<![\d개])월|(?<!\d)1?일|하루|주일|달)에?[\s:(]*$/;
const FREQUENCY_AFTER = /^ ?(?:(?:per|a|each|every|\/) ?(?:calendar )?(?:day|w|mo)|weekly|monthly)/;
const PARTIAL_BEFORE = matchAny(
  /\b(?:up to|than|after|first|last|every|miss\w*|max\w*|minimum|least|limit\w*)(?: of| to)? $/,
  /\b(?:level|stage|grade|year|term|room|studio|lane|ages?|page) $/,
  /(?:used|remaining|left|taken|completed|attended)[:\s]+$/,
  /(?:최대|잔여|남은|사용한?|진행한)(?:횟수)?[:\s]*$/,
);
const PARTIAL_AFTER = /^ (?:used|remaining|left|taken)|^(?:에한|까지|이상|이내|이하|초과|차감|씩)/;
const POLICY =
  /cancel|refund|freez|transfer|no-show|guest|취소|환불|양도|연기|연장|휴회|정지|홀딩|결석|보강/;
const TOTAL_BEFORE = /(?:total(?: [a-z]+){0,3}|총[가-힣]{0,4}|합계)[:\s]*$|= ?$/;
const TOTAL_AFTER = /^ (?:in (?:total|all)|total\b(?![:\s]+\W?\d)|altogether)/;
const LABEL_BEFORE = compose`${COUNT_LABEL}[:\t]+$`;
const PURCHASE = compose`${BUNDLE}|${COUNT_LABEL}|purchas|buy|bought|program|등록|상품|구매|권`;

const BONUS_WORD = /bonus|free|complimentary|extra|gift|서비스|보너스|무료|증정|추가/;
const BONUS_FORMATS = [
  compose`${COUNT} ${BONUS_WORD}(?: (?:${MODIFIER} ){0,3}${UNIT}|(?! [a-z]))`,
  compose`(?<=${BONUS_WORD}(?: ${UNIT}|횟수|수업|세션|pt)?[:\s]{0,3})${COUNT}(?=회|[\t\n]| ${UNIT})`,
  compose`${COUNT}(?:회| ${UNIT} )${BONUS_WORD}`,
  compose`(?<=(?:\d|회|${UNIT}) ?\(?\+ ?)${COUNT}(?=회| ${UNIT})`,
];
const BONUS_NOT_ADDED = /\bif\b|\bwhen\b|refer|includ|of which|포함|소개|추천|재등록|작성시/;

/** A smaller count with no label is usually a limit, such as the number of freezes. */
const MIN_UNLABELLED_COUNT = 4;
const SCORES = { total: 4, labelled: 3, purchase: 2, unlabelled: 1, unrelated: 0 };

function scoreMention({ groups, before, after, sentence }: Mention): number {
  const isFrequency = FREQUENCY_BEFORE.test(before) || FREQUENCY_AFTER.test(after);
  const isPartial = PARTIAL_BEFORE.test(before) || PARTIAL_AFTER.test(after);
  if (isFrequency || isPartial || /per (?:week|month)[:\s]+$/.test(before)) return SCORES.unrelated;
  if (TOTAL_BEFORE.test(before) || TOTAL_AFTER.test(after))
    return POLICY.test(before) ? SCORES.unrelated : SCORES.total;
  if (POLICY.test(sentence)) return SCORES.unrelated;
  if (LABEL_BEFORE.test(before)) return SCORES.labelled;
  if (PURCHASE.test(sentence)) return SCORES.purchase;
  return Number(groups.count) >= MIN_UNLABELLED_COUNT ? SCORES.unlabelled : SCORES.unrelated;
}

function findBonuses(document: ContractDocument): Mention[] {
  return BONUS_FORMATS.flatMap((format) => findMentions(document, format));
}

/** Lists the counts that may be the size of the pass. A count of 1 is a unit price or a penalty. */
export function listCountCandidates(document: ContractDocument): Candidate<number>[] {
  const bonusOffsets = findBonuses(document).map(({ start }) => start);
  return COUNT_FORMATS.flatMap((format) => findMentions(document, format))
    .filter(({ start }) => !bonusOffsets.includes(start))
    .map((mention) => ({
      value: Number(mention.groups.count),
      sourceLine: mention.sourceLine,
      score: scoreMention(mention),
    }))
    .filter(({ value, score }) => score > 0 && value > 1);
}

/** Bonus sessions are added, unless the contract states a total that has them. */
export function extractCount(document: ContractDocument): Finding<number> | undefined {
  const candidates = listCountCandidates(document);
  const count = selectBest(candidates);
  const bonus = findBonuses(document).find(
    ({ sentence }) => !BONUS_NOT_ADDED.test(sentence) && !POLICY.test(sentence),
  );
  if (!count || !bonus) return count;

  const bonusCount = Number(bonus.groups.count);
  const nearbyNumbers = (bonus.sentence.match(/\d+/g) ?? []).map(Number);
  const hasBonus = [...candidates.map(({ value }) => value), ...nearbyNumbers].some(
    (value) => value !== bonusCount && value + bonusCount === count.value,
  );
  if (hasBonus || count.value + bonusCount > MAX_COUNT) return count;
  return {
    value: count.value + bonusCount,
    sourceLine: [...new Set([count.sourceLine, bonus.sourceLine])].join(" … "),
  };
}
