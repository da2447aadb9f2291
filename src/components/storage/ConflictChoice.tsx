import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { getToggleProps } from "@/components/ui/toggleProps";
import { useFormatter } from "@/context/AppContext";
import type { PassConflict, RestoreSource } from "@/types/backup";
import { joinDetails } from "@/utils/formatter";

import { formatTimestamp } from "./backupText";

const SOURCE_OPTIONS = [
  { value: "device", label: "Keep this device's" },
  { value: "backup", label: "Use the backup's" },
] as const;

interface Props {
  conflict: PassConflict;
  source: RestoreSource;
  onChange: (source: RestoreSource) => void;
}

export function ConflictChoice({ conflict, source, onChange }: Props): ReactNode {
  const formatter = useFormatter();
  const { formatQuantity } = formatter;
  const { device, deviceOnlySessionCount, deviceOnlyOtherCount } = conflict;
  const removals = [
    deviceOnlySessionCount > 0 && formatQuantity(deviceOnlySessionCount, "session"),
    deviceOnlyOtherCount > 0 &&
      formatQuantity(
        deviceOnlyOtherCount,
        "balance entry, plan or contract",
        "balance entries, plans or contracts",
      ),
  ].filter(Boolean);

  return (
    <View role="group" aria-label={device.pass.name} className="gap-2">
      <Text variant="heading" headingLevel={3}>
        {device.pass.name}
      </Text>
      {SOURCE_OPTIONS.map(({ value, label }) => {
        const { pass, sessions } = conflict[value];
        const isSelected = value === source;
        return (
          <Pressable
            key={value}
            {...getToggleProps(isSelected)}
            onPress={() => onChange(value)}
            className={`flex-row items-center gap-3 rounded-control border px-3 py-2.5 active:opacity-60 ${isSelected ? "border-strong" : "border-divider"}`}
          >
            <Icon
              name={isSelected ? "check-circle" : "circle"}
              color={isSelected ? "strong" : "quiet"}
            />
            <View className="flex-1">
              <Text variant="bodyStrong">{label}</Text>
              <Text variant="caption" color="quiet">
                {joinDetails(
                  pass.name !== device.pass.name && pass.name,
                  formatQuantity(sessions.length, "session"),
                  `changed ${formatTimestamp(formatter, pass.updatedAt)}`,
                )}
              </Text>
            </View>
          </Pressable>
        );
      })}
      {source === "backup" && removals.length > 0 && (
        <Notice
          tone="attention"
          title={`This removes ${removals.join(" and ")}`}
          message="that only this device has."
        />
      )}
    </View>
  );
}
