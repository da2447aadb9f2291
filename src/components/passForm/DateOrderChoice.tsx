import type { ReactNode } from "react";
import { useController } from "react-hook-form";

import { Card } from "@/components/ui/Card";
import { OptionGroup } from "@/components/ui/OptionGroup";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";

import { applyTerm } from "./applyTerm";
import type { Fills } from "./contractFills";
import type { PassFormHandle } from "./passFormSchema";
import { SourceLine } from "./SourceLine";

const READING_INDEXES = [0, 1] as const;

interface Props {
  form: PassFormHandle;
  fills: Fills;
}

/** Offers both readings of dates such as 05/03. A contract uses one order, so one choice sets all. */
export function DateOrderChoice({ form, fills }: Props): ReactNode {
  const { control } = form;
  const { formatDate } = useFormatter();
  const start = useController({ control, name: "startDate" });
  const expiry = useController({ control, name: "expiryDate" });
  const dates = [start, expiry].flatMap(({ field }) => {
    const { dateOptions, sourceLine = "" } = fills[field.name] ?? {};
    return dateOptions ? { field, dateOptions, sourceLine } : [];
  });
  if (dates.length === 0) return null;

  const question = `Which ${dates.length === 1 ? "date" : "dates"} does the contract mean?`;
  const sourceLines = new Set(dates.map(({ sourceLine }) => sourceLine));
  return (
    <Card className="my-1 gap-1.5 p-3">
      <Text variant="captionStrong" color="attention">
        {question}
      </Text>
      {[...sourceLines].map((text) => (
        <SourceLine key={text} text={text} />
      ))}
      <OptionGroup
        label={question}
        options={READING_INDEXES.map((index) => ({
          value: index,
          label: dates.map(({ dateOptions }) => formatDate(dateOptions[index])).join(" – "),
        }))}
        value={READING_INDEXES.find((index) =>
          dates.every(({ field, dateOptions }) => field.value === dateOptions[index]),
        )}
        onChange={(index) => {
          for (const { field, dateOptions } of dates) field.onChange(dateOptions[index]);
          applyTerm(form);
        }}
      />
    </Card>
  );
}
