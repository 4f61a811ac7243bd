/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy(values, keyOf) {
  const groups = new Map();
  for (const value of values) groups.get(keyOf(value))?.push(value) ?? groups.set(keyOf(value), [value]);
  return groups;
}
