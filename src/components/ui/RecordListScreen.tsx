import { type ReactElement, type ReactNode, useState } from "react";

import { Button } from "./Button";
import { Card } from "./Card";
import { ListRow, type ListRowProps } from "./ListRow";
import { Screen } from "./Screen";
import { VirtualList } from "./VirtualList";

interface Props<Item> {
  title: string;
  subtitle: string;
  items: readonly Item[];
  describeItem: (item: Item) => Omit<ListRowProps, "onPress">;
  /** Renders the sheet that edits `item`, or that adds a record when `item` is undefined. */
  renderSheet: (item: Item | undefined, onClose: () => void) => ReactNode;
  addLabel: string;
  header?: ReactNode;
  empty: ReactElement;
}

/** A list of records, each added and edited in a sheet. */
export function RecordListScreen<Item extends { id: string }>({
  title,
  subtitle,
  describeItem,
  renderSheet,
  addLabel,
  ...listProps
}: Props<Item>): ReactNode {
  const [sheet, setSheet] = useState<{ item?: Item }>();
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <Button variant="primary" icon="plus" label={addLabel} onPress={() => setSheet({})} />
      }
    >
      <VirtualList
        {...listProps}
        initialItemCount={10}
        getKey={(item) => item.id}
        renderItem={(item) => (
          <Card className="px-gutter py-1.5">
            <ListRow
              testID="record-row"
              {...describeItem(item)}
              onPress={() => setSheet({ item })}
            />
          </Card>
        )}
      />
      {sheet && renderSheet(sheet.item, () => setSheet(undefined))}
    </Screen>
  );
}
