import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { useFormatter, useServices } from "@/context/AppContext";
import { useToast } from "@/hooks/useToast";
import { listConfirmedBookings } from "@/ledger/reminders/reminders";
import type { PassLedger } from "@/types/appData";
import type { LocalDateTime } from "@/types/primitives";
import type { Settings } from "@/types/settings";

interface Props {
  ledgers: readonly PassLedger[];
  settings: Settings;
  now: LocalDateTime;
}

export function AddToCalendarButton({ ledgers, settings, now }: Props): ReactNode {
  const { fileExporter } = useServices();
  const formatter = useFormatter();
  const showToast = useToast();

  async function exportCalendar(): Promise<void> {
    const bookings = listConfirmedBookings(ledgers, now);
    if (bookings.length === 0) {
      showToast({ message: "No confirmed bookings to add to your calendar yet." });
      return;
    }
    try {
      const { createCalendarFile } = await import("./calendarFile");
      const content = createCalendarFile(bookings, { settings, now, formatter });
      await fileExporter.exportFile({ name: "punchbook.ics", mime: "text/calendar", content });
      const classCount = formatter.formatQuantity(bookings.length, "class", "classes");
      showToast({ message: `Open the file with your calendar app to add ${classCount}.` });
    } catch (error) {
      console.warn("Calendar export failed.", error);
      showToast({ message: "Couldn't create the calendar file. Try again.", isError: true });
    }
  }

  return <IconButton icon="share" label="Add to calendar" onPress={exportCalendar} />;
}
