import type { Category } from "@/types/pass";

import { type ContractDocument, findMentions } from "./document";
import { type Finding, selectBest } from "./findings";
import { matchAny } from "./patterns";

const TUTORING = matchAny(
  /tutor|\bmaths?\b|algebra|calculus|chemistry|physics|gcse|ielts|toefl|(?:test|exam|sat) prep/,
  /piano|violin|guitar|cello|\bdrum|singing|vocal|music (?:lesson|school)|language/,
  /(?:english|spanish|french|german|korean|voice) (?:lesson|class|conversation|course)/,
  /과외|교습|수학|영어|국어|논술|회화|어학|공부방|피아노|바이올린|첼로|보컬|음악/,
);
const OTHER_ACTIVITY = matchAny(
  /yoga|dance\b(?<!attendance|accordance)|ballet|barre|boxing|climb|boulder|tennis|golf/,
  /crossfit|cycling|\bspin\b|jitsu|martial|요가|댄스|발레|복싱|클라이밍|테니스|골프|크로스핏|주짓수/,
);

/** Each match adds `weight`. A gym weighs little, because it also sells the other categories. */
const KEYWORDS: { category: Category; pattern: RegExp; weight: number }[] = [
  {
    category: "pt",
    pattern: /(?:personal|private) train|\bp\.?t(?![a-z])|피티|퍼스널|개인트레이닝/,
    weight: 10,
  },
  { category: "pt", pattern: /trainer|training session|strength coach|트레이[너닝]/, weight: 3 },
  { category: "pilates", pattern: /pilates|reformer|필라테스|리포머/, weight: 10 },
  { category: "swimming", pattern: /swim|aquatic|수영|스윔|스위밍|아쿠아/, weight: 10 },
  { category: "tutoring", pattern: TUTORING, weight: 10 },
  { category: "other", pattern: OTHER_ACTIVITY, weight: 10 },
  { category: "other", pattern: /\bgym\b|(?:athletic|health|fitness) club|헬스/, weight: 1 },
];
/** An extra that comes with the pass says nothing about its category. */
const EXTRA = /not included|separately|complimentary|\d free |extra charge|별도|사은품|\d회무료/;

export function extractCategory(document: ContractDocument): Finding<Category> | undefined {
  return selectBest(
    KEYWORDS.map(({ category, pattern, weight }) => {
      const mentions = findMentions(document, pattern).filter(
        ({ sentence }) => !EXTRA.test(sentence),
      );
      return {
        value: category,
        sourceLine: mentions[0]?.sourceLine ?? "",
        score: mentions.length * weight,
      };
    }),
  );
}
