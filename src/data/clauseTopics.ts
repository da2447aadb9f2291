export interface ClauseTopic {
  label: string;
  /** English and Korean words that mark a clause on the topic. */
  terms: readonly string[];
}

export const CLAUSE_TOPICS: readonly ClauseTopic[] = [
  { label: "Refund", terms: ["refund", "reimburse", "money back", "환불", "환급", "반환"] },
  { label: "Cancellation", terms: ["cancellation", "cancelled", "cancel", "취소", "해지", "해약"] },
  {
    label: "Freeze",
    terms: [
      "freeze",
      "freezing",
      "frozen",
      "suspend",
      "suspension",
      "pause",
      "on hold",
      "휴회",
      "일시정지",
      "이용정지",
      "일시중지",
      "홀딩",
      "연기",
    ],
  },
  { label: "Transfer", terms: ["transfer", "양도", "명의변경"] },
];
