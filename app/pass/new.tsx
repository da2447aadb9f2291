import type { ReactNode } from "react";

import { PassForm } from "@/components/passForm/PassForm";
import { getNewPassValues } from "@/components/passForm/passFormValues";
import { useFormatter } from "@/context/AppContext";
import { usePassCreation } from "@/hooks/usePassCreation";
import { useScreenState } from "@/hooks/useScreenState";
import { getDatePart } from "@/utils/calendar";

export default function NewPassRoute(): ReactNode {
  const today = getDatePart(useScreenState().now);
  const { locale } = useFormatter();
  const createPass = usePassCreation();
  return (
    <PassForm
      title="New pass"
      defaultValues={getNewPassValues(today, locale)}
      today={today}
      acceptsContract
      onSave={(input, contractDrafts) => createPass(input, { contractDrafts })}
    />
  );
}
