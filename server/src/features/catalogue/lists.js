const PAGE_SIZE = 60;

/** Two names are the same whatever their letter case, spacing or style of apostrophe. */
export const nameKeyOf = (name) =>
  name.normalize('NFKC').toLowerCase().replaceAll('’', "'").replace(/\s+/g, ' ').trim();

/** One page of a list that is sorted or ranked in memory. The cursor is the id of the last item seen. */
export function pageOfList(list, cursor) {
  const from = cursor ? list.findIndex((item) => item.id === cursor) + 1 : 0;
  const items = list.slice(from, from + PAGE_SIZE);
  return { items, next: from + PAGE_SIZE < list.length ? items.at(-1).id : null };
}

/** Keeps the last result of `build` until its input differs, so another process's edit can never leave it stale. */
export function keptWhileSame(build) {
  let last;
  return (input) => {
    const fingerprint = JSON.stringify(input);
    if (last?.fingerprint !== fingerprint) last = { fingerprint, result: build(input) };
    return last.result;
  };
}
