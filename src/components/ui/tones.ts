import type { TextColor } from "./Text";

export const TONES = {
  neutral: { backgroundClass: "bg-well", color: "soft" },
  good: { backgroundClass: "bg-good-tint", color: "good" },
  attention: { backgroundClass: "bg-attention-tint", color: "attention" },
  problem: { backgroundClass: "bg-problem-tint", color: "problem" },
} satisfies Record<string, { backgroundClass: string; color: TextColor }>;

export type Tone = keyof typeof TONES;
