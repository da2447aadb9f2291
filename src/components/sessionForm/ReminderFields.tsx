import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { PermissionBanner } from "@/components/reminders/PermissionBanner";
import { FormSwitch } from "@/components/ui/FormFields";
import { Notice } from "@/components/ui/Notice";
import { useFormatter } from "@/context/AppContext";
import { useScreenState } from "@/hooks/useScreenState";

import type { SessionFieldsProps } from "./sessionFormSchema";

export function ReminderFields({ form: { control } }: SessionFieldsProps): ReactNode {
  const { settings } = useScreenState().data;
  const { formatDuration, formatTime } = useFormatter();
  const isConfirmed = useWatch({ control, name: "state" }) === "confirmed";

  return (
    <View className="gap-2">
      <FormSwitch
        control={control}
        name="remindStart"
        label="Remind me before the class"
        description={`${formatDuration(settings.startOffsetMin)} ahead`}
      />
      <FormSwitch
        control={control}
        name="remindDeadline"
        label="Remind me before the deadline"
        description={`${formatDuration(settings.deadlineOffsetMin)} ahead, if there is one`}
      />
      <FormSwitch
        control={control}
        name="remindMorning"
        label="Remind me that morning"
        description={
          settings.morningEnabled
            ? `At ${formatTime(settings.morningTime)}`
            : "Once Morning reminder is on in Settings"
        }
      />
      {isConfirmed ? (
        <PermissionBanner />
      ) : (
        <Notice message="Only a confirmed booking gets reminders." />
      )}
    </View>
  );
}
