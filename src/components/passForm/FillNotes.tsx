import { createContext, type ReactNode, use } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useFormValues } from "@/hooks/useSchemaForm";

import type { FieldName, Fill, FillName, Fills } from "./contractFills";
import type { PassFormHandle } from "./passFormSchema";
import { SourceLine } from "./SourceLine";

export const FillsContext = createContext<Fills | undefined>(undefined);

/** For the fields that are required or have a default. Any other field is plainly empty. */
const NOT_FOUND_MESSAGES: Partial<Record<FillName, string>> = {
  category: "No category was found in the contract.",
  totalCount: "No count was found in the contract.",
  startDate: "No start date was found in the contract.",
  expiryDate: "No expiry date was found in the contract.",
};

interface Props {
  form: PassFormHandle;
  names: FillName[];
  children: ReactNode;
}

function NoteList({ form, names, fills }: Omit<Props, "children"> & { fills: Fills }): ReactNode {
  const values = useFormValues(form.control);

  function isUnchanged(fill: Fill): boolean {
    return Object.entries(fill.values).every(
      ([name, value]) => values[name as FieldName] === value,
    );
  }

  const sourceLines = new Set<string>();
  const messages: string[] = [];
  for (const name of names) {
    const fill = fills[name];
    const notFoundMessage = NOT_FOUND_MESSAGES[name];
    if (!fill || fill.dateOptions || !isUnchanged(fill)) continue;
    if (fill.sourceLine) sourceLines.add(fill.sourceLine);
    else if (notFoundMessage) messages.push(notFoundMessage);
  }

  return (
    <>
      {[...sourceLines].map((text) => (
        <SourceLine key={text} text={text} />
      ))}
      {messages.map((message) => (
        <Text key={message} variant="caption" color="attention">
          {message}
        </Text>
      ))}
    </>
  );
}

/** Shows under `children` where the values of `names` came from, until the user changes them. */
export function FillNotes({ children, ...props }: Props): ReactNode {
  const fills = use(FillsContext);
  return (
    <View className="gap-1.5">
      {children}
      {fills && <NoteList {...props} fills={fills} />}
    </View>
  );
}
