import type { AdjustmentReason } from "@/types/adjustment";
import type { Category } from "@/types/pass";
import type { SessionState } from "@/types/session";

export const CATEGORY_LABELS: Record<Category, string> = {
  pt: "PT",
  pilates: "Pilates",
  swimming: "Swimming",
  tutoring: "Tutoring",
  other: "Other",
};

export const SESSION_STATE_LABELS: Record<SessionState, string> = {
  planned: "Planned",
  waitlisted: "Waitlisted",
  confirmed: "Booking confirmed",
  attended: "Attended",
  cancelled: "Cancelled",
  noShow: "No-show",
};

export const ADJUSTMENT_REASON_LABELS: Record<AdjustmentReason, string> = {
  bonus: "Bonus",
  makeUp: "Make-up",
  carryOver: "Carry-over",
  extraCharge: "Extra charge",
};
