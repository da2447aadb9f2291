import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useState } from "react";
import { Keyboard, Platform, Pressable, View } from "react-native";

import { useFormatter, useServices } from "@/context/AppContext";
import { usePalette } from "@/hooks/usePalette";
import {
  combineDateTime,
  fromUtcDate,
  getDatePart,
  getTimePart,
  toUtcDate,
} from "@/utils/calendar";

import { Button } from "./Button";
import { getInputClasses } from "./Field";
import { Icon } from "./Icon";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export interface PickerInputProps {
  mode: "date" | "time";
  label: string;
  /** A `CalendarDate` or `ClockTime`. Empty when unset, or while incomplete in a browser. */
  value: string;
  onChange: (value: string) => void;
  isInvalid: boolean;
}

/** Opens the system picker. It runs in UTC, so the device's zone cannot shift the value. */
export function PickerInput({
  mode,
  label,
  value,
  onChange,
  isInvalid,
}: PickerInputProps): ReactNode {
  const { clock } = useServices();
  const { locale, formatDate, formatTime } = useFormatter();
  const palette = usePalette();
  const [iosSelection, setIosSelection] = useState<Date>();
  const formatValue = mode === "date" ? formatDate : formatTime;
  const text = value === "" ? "Not set" : formatValue(value);

  function commitSelection(selection: Date): void {
    const dateTime = fromUtcDate(selection);
    onChange(mode === "date" ? getDatePart(dateTime) : getTimePart(dateTime));
    setIosSelection(undefined);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const now = clock.getLocalTime();
    const parts = { date: getDatePart(now), time: getTimePart(now) };
    if (value !== "") parts[mode] = value;
    const selection = toUtcDate(combineDateTime(parts.date, parts.time));

    if (Platform.OS === "ios") return setIosSelection(selection);
    DateTimePickerAndroid.open({
      mode,
      value: selection,
      timeZoneName: "UTC",
      is24Hour: locale.uses24HourClock,
      firstDayOfWeek: locale.firstWeekday,
      onValueChange: (_event, date) => commitSelection(date),
    });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={text}
        onPress={openPicker}
        className={`flex-row items-center justify-between gap-2 active:opacity-60 ${getInputClasses(isInvalid)}`}
      >
        <Text color={value === "" ? "quiet" : "strong"} className="shrink">
          {text}
        </Text>
        <Icon name={mode === "date" ? "calendar" : "clock"} size={16} color="soft" />
      </Pressable>
      {iosSelection && (
        <Sheet
          title={label}
          onClose={() => setIosSelection(undefined)}
          footer={
            <Button variant="primary" label="Done" onPress={() => commitSelection(iosSelection)} />
          }
        >
          <View className="items-center">
            <DateTimePicker
              testID="system-picker"
              mode={mode}
              display={mode === "date" ? "inline" : "spinner"}
              value={iosSelection}
              timeZoneName="UTC"
              accentColor={palette.good}
              onValueChange={(_event, date) => setIosSelection(date)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
