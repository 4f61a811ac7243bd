/** Two names are the same whatever their letter case, spacing or style of apostrophe. */
export const nameKeyOf = (name) =>
  name.normalize('NFKC').toLowerCase().replaceAll('’', "'").replace(/\s+/g, ' ').trim();

/** Keeps the last result of `build` until its input differs, so another process's edit can never leave it stale. */
export function keptWhileSame(build) {
  let last;
  return (input) => {
    const fingerprint = JSON.stringify(input);
    if (last?.fingerprint !== fingerprint) last = { fingerprint, result: build(input) };
    return last.result;
  };
}
