import type { ReactNode } from "react";
import { View } from "react-native";

import { ListRow, type ListRowProps } from "./ListRow";
import { waitForModalDismissal } from "./modalTiming";
import { Sheet } from "./Sheet";

interface Props {
  title: string;
  /** `false` entries are skipped, which allows conditional items. */
  items: readonly (ListRowProps | false)[];
  onClose: () => void;
}

/** A list of actions. The chosen action runs after the sheet has closed. */
export function MenuSheet({ title, items, onClose }: Props): ReactNode {
  async function selectItem(item: ListRowProps): Promise<void> {
    onClose();
    await waitForModalDismissal();
    item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.map(
          (item) => item && <ListRow key={item.label} {...item} onPress={() => selectItem(item)} />,
        )}
      </View>
    </Sheet>
  );
}
