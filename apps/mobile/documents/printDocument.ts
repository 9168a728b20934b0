import type { Language } from '@/i18n/languages';

import { html, type Html, type HtmlContent } from './html';
import { PRINT_STYLE } from './printStyle';

export interface PrintColumn {
  title: string;
  isNumeric?: boolean;
}

interface PrintTable {
  columns: PrintColumn[];
  rows: HtmlContent[][];
  totalRow?: HtmlContent[];
}

interface PrintDocument {
  language: Language;
  /** The kind of document, above the title. */
  eyebrow: string;
  title: string;
  /** The date or period, opposite the title. */
  subtitle: string;
  /** A line under the subtitle. */
  caption?: string;
  body: HtmlContent;
  footer?: HtmlContent;
}

export function renderTonedText(
  text: string,
  tone: 'secondary' | 'negative' | 'positive',
): Html {
  return html`<span class="${tone}">${text}</span>`;
}

/** The column titles repeat on every page that the table spans. */
export function renderTable({ columns, rows, totalRow }: PrintTable): Html {
  function getClassName(index: number): string {
    return columns[index]?.isNumeric ? 'numeric' : '';
  }

  function renderCells(cells: HtmlContent[]): Html[] {
    return cells.map(
      (cell, index) => html`<td class="${getClassName(index)}">${cell}</td>`,
    );
  }

  const titles = columns.map(
    ({ title }, index) =>
      html`<th class="${getClassName(index)}">${title}</th>`,
  );
  const bodyRows = rows.map(
    (cells) =>
      html`<tr>
        ${renderCells(cells)}
      </tr>`,
  );
  if (totalRow) {
    bodyRows.push(
      html`<tr class="total">
        ${renderCells(totalRow)}
      </tr>`,
    );
  }
  return html`<table>
    <thead>
      <tr>
        ${titles}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}

export function renderSection(title: string, content: HtmlContent): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

/** Lays out equal columns side by side. */
export function renderColumns(columns: HtmlContent[]): Html {
  const cells = columns.map((column) => html`<div>${column}</div>`);
  return html`<div class="columns">${cells}</div>`;
}

/** A row of headline figures. */
export function renderFigures(
  figures: { label: string; value: HtmlContent }[],
): Html {
  const cells = figures.map(
    ({ label, value }) =>
      html`<div>
        ${renderTonedText(label, 'secondary')}<strong>${value}</strong>
      </div>`,
  );
  return html`<div class="figures">${cells}</div>`;
}

/** Returns a complete A4 document, for sharePdf. */
export function renderDocument({
  language,
  eyebrow,
  title,
  subtitle,
  caption = '',
  body,
  footer = null,
}: PrintDocument): string {
  const style = { markup: `<style>${PRINT_STYLE}</style>` };
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${eyebrow} · ${title} · ${subtitle}</title>
        ${style}
      </head>
      <body>
        <header>
          <div>
            <p class="eyebrow">${eyebrow}</p>
            <h1>${title}</h1>
          </div>
          <aside>
            <p class="subtitle">${subtitle}</p>
            <p class="secondary">${caption}</p>
          </aside>
        </header>
        ${body}
        <footer>${footer}</footer>
      </body>
    </html>`.markup;
}
