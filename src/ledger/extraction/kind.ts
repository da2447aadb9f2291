import type { PassKind } from "@/types/pass";

import { listCountCandidates } from "./count";
import { type ContractDocument, findMentions } from "./document";
import { type Candidate, type Finding, selectBest } from "./findings";
import { matchAny } from "./patterns";

const UNLIMITED =
  /unlimited|as (?:often|many)|any number of|no limit on|무제한|자유이용|자유수영|기간[권제]|횟수제한없/;
const MEMBERSHIP = matchAny(
  /(?:\d[- ](?:month|year|day)|annual|monthly|quarterly|season|gym)(?: [a-z-]+){0,2} (?:membership|pass)/,
  /membership.{0,30}(?:\d[- ](?:month|year)|annual)/,
  /(?:\d개월|\d년|연간)(?:회원|이용|정기)?권|정기권|(?:헬스|회원권|이용권).{0,20}\d개월/,
);
/** Wording of a count pass, whose count may be unreadable. */
const DEDUCTION = /deduct|per session|unused (?:session|class|lesson)|차감|횟수|회당/;

/** On the scale of the count scores: "unlimited" outweighs only an unlabelled count. */
const SCORES = { unlimited: 1.5, membership: 0.5 };

export function extractKind(document: ContractDocument): Finding<PassKind> | undefined {
  function listPeriodCandidates(pattern: RegExp, score: number): Candidate<PassKind>[] {
    return findMentions(document, pattern).map(({ sourceLine }) => ({
      value: "period",
      sourceLine,
      score,
    }));
  }

  return selectBest<PassKind>([
    ...listCountCandidates(document).map((count) => ({ ...count, value: "count" as const })),
    ...listPeriodCandidates(UNLIMITED, SCORES.unlimited),
    ...(DEDUCTION.test(document.text) ? [] : listPeriodCandidates(MEMBERSHIP, SCORES.membership)),
  ]);
}
