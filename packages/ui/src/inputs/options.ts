export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  /** Text that a search matches, and that is not shown. */
  keywords?: string;
  disabled?: boolean;
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[-_/'’]/g, ' ')
    .toLowerCase();
}

/** Returns true when text contains every word of query, ignoring case and accents. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

export function filterOptions<Value extends string>(
  options: readonly Option<Value>[],
  query: string,
): readonly Option<Value>[] {
  if (query === '') return options;
  return options.filter(({ label, description = '', keywords = '' }) =>
    matchesSearch(`${label} ${description} ${keywords}`, query),
  );
}
