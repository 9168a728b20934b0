/** Two names with the same result are duplicates. Accents count: "pâte" is not "pâté". */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/’/g, "'")
    .toLowerCase();
}

export function findByName<Item extends { name: string }>(
  items: readonly Item[],
  name: string,
): Item | undefined {
  const normalizedName = normalizeName(name);
  return items.find((item) => normalizeName(item.name) === normalizedName);
}
