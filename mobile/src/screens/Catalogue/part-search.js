/** Parts whose name or brand holds every typed word. */
export function partsMatching(parts, typed) {
  const words = typed.toLowerCase().split(/\s+/);
  return parts.filter(({ name, brand }) => words.every((word) => `${name} ${brand}`.toLowerCase().includes(word)));
}
