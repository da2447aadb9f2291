import type { ReactNode } from "react";

import { OptionGroup } from "@/components/ui/OptionGroup";
import type { HolderSelection } from "@/hooks/useHolderFilter";

/** Renders nothing until there are two holders. */
export function HolderFilter({ holderNames, selectedName, onSelect }: HolderSelection): ReactNode {
  if (holderNames.length < 2) return null;
  const options = [
    { value: undefined, label: "Everyone" },
    ...holderNames.map((name) => ({ value: name, label: name })),
  ];
  return (
    <OptionGroup label="Who it is for" options={options} value={selectedName} onChange={onSelect} />
  );
}
