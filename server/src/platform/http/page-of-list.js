const PAGE_SIZE = 60;

/** One page of a list that is sorted or ranked in memory. The cursor is the id of the last item seen. */
export function pageOfList(list, cursor) {
  const from = cursor ? list.findIndex((item) => item.id === cursor) + 1 : 0;
  const items = list.slice(from, from + PAGE_SIZE);
  return { items, next: from + PAGE_SIZE < list.length ? items.at(-1).id : null };
}
