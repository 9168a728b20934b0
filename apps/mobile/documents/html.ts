/** Markup in which every text is already escaped. */
export interface Html {
  readonly markup: string;
}

/** A string is escaped. Null and false render nothing, as in JSX. */
export type HtmlContent = Html | string | null | false | HtmlContent[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function renderContent(content: HtmlContent): string {
  if (content === null || content === false) {
    return '';
  }
  if (typeof content === 'string') {
    return content.replace(
      /[&<>"']/g,
      (character) => ENTITIES[character] ?? character,
    );
  }
  return Array.isArray(content)
    ? content.map(renderContent).join('')
    : content.markup;
}

/** A template tag that escapes every interpolated string. */
export function html(
  literals: TemplateStringsArray,
  ...values: HtmlContent[]
): Html {
  const parts = literals.map(
    (literal, index) => literal + renderContent(values[index] ?? null),
  );
  return { markup: parts.join('') };
}
