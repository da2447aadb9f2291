import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SessionForm } from "@/components/sessionForm/SessionForm";
import { NotFoundScreen } from "@/components/ui/NotFoundScreen";
import { useFormScreenState } from "@/hooks/useScreenState";
import { findById } from "@/utils/records";

export default function EditSessionRoute(): ReactNode {
  const { id, from } = useLocalSearchParams<{ id: string; from?: "agenda" }>();
  const { data, now } = useFormScreenState();
  const ledger = [...data.ledgers.values()].find(({ sessions }) => findById(sessions, id));
  if (!ledger) return <NotFoundScreen subject="session" />;

  return (
    <SessionForm
      key={id}
      data={data}
      ledger={ledger}
      session={findById(ledger.sessions, id)}
      now={now}
      onDone={() => router.dismissTo(from === "agenda" ? "/agenda" : `/pass/${ledger.pass.id}`)}
    />
  );
}
