// SQLite's collations put "Éclair" after "Zinc", and "Pump 10" before "Pump 2".
const collator = new Intl.Collator(undefined, { numeric: true });

export function sortByName<Item extends { name: string }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort((first, second) =>
    collator.compare(first.name, second.name),
  );
}
