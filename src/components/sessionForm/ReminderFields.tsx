import type { ReactNode } from "react";
import { View } from "react-native";

import { FormSwitch } from "@/components/ui/FormFields";

import type { SessionFieldsProps } from "./sessionFormSchema";

export function ReminderFields({ form: { control } }: SessionFieldsProps): ReactNode {
  return (
    <View>
      <FormSwitch control={control} name="remindStart" label="Remind me before the class" />
      <FormSwitch control={control} name="remindDeadline" label="Remind me before the deadline" />
      <FormSwitch control={control} name="remindMorning" label="Remind me that morning" />
    </View>
  );
}
