import { themes } from '@forecount/ui';

const { colors } = themes.light;

/** Rules and weight carry the hierarchy, so a page survives a monochrome printer. */
export const PRINT_STYLE = `
@page { size: A4; margin: 10mm 0; }
* { box-sizing: border-box; margin: 0; }
body {
  padding: 0 12mm;
  color: ${colors.text};
  font: 8pt/1.2 Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
header {
  display: flex; justify-content: space-between; align-items: flex-end; gap: 8mm;
  padding-bottom: 2.5mm; border-bottom: 1.5pt solid ${colors.accent};
}
header aside { flex: none; max-width: 45%; text-align: right; }
h1 { font-size: 16pt; line-height: 1.2; }
h2, .eyebrow {
  color: ${colors.accent}; font-size: 7.5pt; font-weight: 700;
  letter-spacing: 0.06em; text-transform: uppercase; break-after: avoid;
}
.subtitle { font-size: 10pt; font-weight: 600; }
section { margin-top: 3.5mm; }
.columns { display: flex; gap: 7mm; }
.columns > div { flex: 1; min-width: 0; }
.figures { display: flex; gap: 2mm; margin-top: 3mm; break-inside: avoid; }
.figures > div { flex: auto; padding: 2mm 3mm; border-radius: 2mm; background: ${colors.muted}; }
.figures strong { display: block; font-size: 11pt; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td {
  padding: 0.4mm 0 0.4mm 3mm; border-bottom: 0.5pt solid ${colors.divider};
  text-align: left; vertical-align: top;
}
th:first-child, td:first-child { padding-left: 0; }
th {
  border-color: ${colors.inputBorder}; color: ${colors.textSecondary};
  font-size: 7pt; font-weight: 600; overflow-wrap: normal; vertical-align: bottom;
}
.numeric { text-align: right; }
td.numeric { white-space: pre; }
.total { break-before: avoid; }
.total td { border-top: 1pt solid ${colors.text}; border-bottom: 0; font-weight: 700; }
.secondary { color: ${colors.textSecondary}; }
.negative { color: ${colors.negative}; font-weight: 700; }
.positive { color: ${colors.positive}; }
footer { margin-top: 4mm; break-inside: avoid; }
`;
