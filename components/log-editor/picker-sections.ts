/** In a picker's list, a string is a heading. An empty section has none. */
export function createSectionItems<Item>(
  heading: string,
  items: Item[],
): (string | Item)[] {
  return items.length > 0 ? [heading, ...items] : [];
}

export const SECTION_LIST_PROPS = {
  keyExtractor: (item: string | { id: string }) =>
    typeof item === 'string' ? item : item.id,
  getItemType: (item: unknown) => typeof item,
};
