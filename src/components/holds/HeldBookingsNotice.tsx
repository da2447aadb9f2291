import { router } from "expo-router";
import type { ReactNode } from "react";

import type { LedgerProps } from "@/components/pass/createPassRoute";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useFormatter } from "@/context/AppContext";
import { listPassSections } from "@/ledger/sessions/sessionGroups";

export function HeldBookingsNotice({ ledger, now }: LedgerProps): ReactNode {
  const { formatQuantity, formatMonthDay } = useFormatter();
  const section = listPassSections(ledger, now).find(({ group }) => group === "held");
  if (!section) return null;

  const dates = section.sessions.map((session) => formatMonthDay(session.date));
  return (
    <Notice
      tone="attention"
      title={`${formatQuantity(dates.length, "booking falls", "bookings fall")} inside a hold:`}
      message={`${dates.join(", ")}. Cancel with the center, then record it here.`}
    >
      <Button
        isCompact
        label="Settle these bookings"
        onPress={() => router.dismissTo(`/pass/${ledger.pass.id}`)}
      />
    </Notice>
  );
}
