import { getTermEnd } from "@/ledger/passes/validity";
import { isInputDate } from "@/utils/inputSchemas";

import type { PassFormHandle } from "./passFormSchema";

/** Moves the expiry date to the end of the selected term, if there is one. */
export function applyTerm(form: PassFormHandle): void {
  const { startDate, termMonths } = form.getValues();
  if (termMonths !== null && isInputDate(startDate))
    form.setValue("expiryDate", getTermEnd(startDate, termMonths), { shouldDirty: true });
  if (form.getFieldState("expiryDate").invalid) void form.trigger("expiryDate");
}
