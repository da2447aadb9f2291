import type { ReactNode } from "react";
import { View } from "react-native";

import { createPassRoute, type LedgerProps } from "@/components/pass/createPassRoute";
import { PassMenu } from "@/components/pass/PassMenu";
import { PassOverview } from "@/components/pass/PassOverview";
import { describeExpiry, describePass } from "@/components/pass/passText";
import { SessionList } from "@/components/session/SessionList";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { Subtitle } from "@/components/ui/TitleBar";
import { useFormatter } from "@/context/AppContext";
import { listPassSections } from "@/ledger/sessions/sessionGroups";
import { summarizePass } from "@/ledger/summary";
import { joinDetails } from "@/utils/formatter";

function PassDetailScreen({ ledger, now }: LedgerProps): ReactNode {
  const formatter = useFormatter();
  const subtitle = joinDetails(
    describePass(ledger.pass),
    describeExpiry(summarizePass(ledger, now), formatter),
  );

  return (
    <Screen title={ledger.pass.name} actions={<PassMenu ledger={ledger} />}>
      <SessionList
        scope="pass"
        ledgers={[ledger]}
        sections={listPassSections(ledger, now)}
        now={now}
        header={
          <>
            <View className="-mt-1">
              <Subtitle text={subtitle} />
            </View>
            <PassOverview ledger={ledger} now={now} />
          </>
        }
        empty={
          <EmptyState
            title="No sessions yet"
            message="Add a class you have booked, or one you have already taken."
          />
        }
      />
    </Screen>
  );
}

export default createPassRoute(PassDetailScreen);
