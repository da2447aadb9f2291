interface Identified {
  id: string;
}

export function findById<Item extends Identified>(
  items: readonly Item[],
  id: string | undefined,
): Item | undefined {
  return items.find((item) => item.id === id);
}

export function indexById<Item extends Identified>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Replaces the items that have the same id as one of `updates`, and appends the other updates. */
export function upsertById<Item extends Identified>(
  items: readonly Item[],
  updates: readonly Item[],
): readonly Item[] {
  return updates.length === 0 ? items : [...indexById([...items, ...updates]).values()];
}

export function removeById<Item extends Identified>(
  items: readonly Item[],
  ids: readonly string[],
): readonly Item[] {
  const removedIds = new Set(ids);
  return ids.length === 0 ? items : items.filter((item) => !removedIds.has(item.id));
}
