/** The items of a paged query's `data`. An item that moved between two pages is listed once. */
export function flattenPages(data) {
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return [...itemsById.values()];
}
