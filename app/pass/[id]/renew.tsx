import { type ReactNode, useState } from "react";

import { createPassRoute, type LedgerProps } from "@/components/pass/createPassRoute";
import { PassForm } from "@/components/passForm/PassForm";
import { getRenewalValues } from "@/components/passForm/passFormValues";
import { Card } from "@/components/ui/Card";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useFormatter } from "@/context/AppContext";
import { usePassCreation } from "@/hooks/usePassCreation";
import { getCarryOverCount } from "@/ledger/passes/renewal";
import { getDatePart } from "@/utils/calendar";

function RenewPassScreen({ ledger, now }: LedgerProps): ReactNode {
  const { pass } = ledger;
  const today = getDatePart(now);
  const { locale, formatCount } = useFormatter();
  const createPass = usePassCreation();
  const [carriesOver, setCarriesOver] = useState(false);
  const carryOverCount = getCarryOverCount(ledger, now);

  return (
    <PassForm
      title="Renew pass"
      defaultValues={getRenewalValues(pass, today, locale)}
      today={today}
      onSave={(input) => createPass(input, { carryOverPassId: carriesOver ? pass.id : undefined })}
    >
      {carryOverCount > 0 && (
        <Card className="px-gutter py-2">
          <SwitchRow
            label={`Carry over the ${formatCount(carryOverCount)} unbooked`}
            description="Moves them from the old pass, on top of the new total."
            value={carriesOver}
            onChange={setCarriesOver}
          />
        </Card>
      )}
    </PassForm>
  );
}

export default createPassRoute(RenewPassScreen);
