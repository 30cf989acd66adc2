import type { PageLayout } from '../../../../platform/file-access/file-access';
import { REPORT_COLORS } from '../report-context';

/** In points. The stylesheet sets these heights, and pagination adds them up. */
export const HEIGHTS = {
  masthead: 36,
  heading: 56,
  titleLine: 30,
  figures: 50,
  tableTitle: 34,
  tableHeader: 26,
  textLine: 12,
  rowPadding: 6,
  subtotal: 18,
  grandTotal: 32,
  closingGap: 14,
  signatureRow: 48,
  footer: 28,
} as const;

export const FONT_SIZES = { title: 22, body: 8.5 } as const;

/** Left empty on each page, for rounding in the print engine and for long translated labels. */
const PAGE_TOLERANCE = 20;

export function getContentHeight({ height, margin }: PageLayout): number {
  return height - 2 * margin - HEIGHTS.footer - PAGE_TOLERANCE;
}

export function buildStylesheet(page: PageLayout): string {
  const { textPrimary, textSecondary, inputBorder, divider, accent } = REPORT_COLORS;
  return `
@page { size: ${page.width}pt ${page.height}pt; margin: ${page.margin}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  width: ${page.width - 2 * page.margin}pt;
  color: ${textPrimary};
  font: ${FONT_SIZES.body}pt/${HEIGHTS.textLine}pt -apple-system, Roboto, 'Noto Sans', sans-serif;
  font-variant-numeric: tabular-nums;
  -webkit-text-size-adjust: none;
}
bdi { overflow-wrap: anywhere; }
dt, th, footer, .note, .secondary { color: ${textSecondary}; }

.page + .page { break-before: page; }
main { min-height: ${getContentHeight(page) + PAGE_TOLERANCE / 2}pt; }
footer, .masthead, .heading, .totals > div { display: flex; justify-content: space-between; gap: 20pt; }
footer { height: ${HEIGHTS.footer}pt; align-items: flex-end; font-size: 7.5pt; }
footer > :last-child, dd { white-space: nowrap; }

.masthead { height: ${HEIGHTS.masthead}pt; align-items: center; padding-bottom: 8pt; border-bottom: 1.5pt solid; }
.brand { display: flex; align-items: center; gap: 4pt; font-size: 13pt; font-weight: 700; }
.brand svg { width: 26pt; height: 26pt; }
.heading { align-items: center; font-size: 10pt; line-height: 15pt; }
.heading > dl { padding-bottom: 15pt; text-align: end; }
.document-type { color: ${accent.text}; font-weight: 700; }
h1, .heading dd { font-size: ${FONT_SIZES.title}pt; line-height: ${HEIGHTS.titleLine}pt; font-weight: 700; }
.figures { display: flex; margin: 0 0.75pt; min-height: ${HEIGHTS.figures}pt; padding: 9pt 0 7pt; border: 0.75pt solid ${inputBorder}; border-radius: 8pt; }
.figures > div { flex: auto; padding: 0 12pt; }
.figures > div + div { border-inline-start: 0.75pt solid ${divider}; }
.figures dd { font-size: 13pt; line-height: 20pt; font-weight: 700; }

h2 { height: ${HEIGHTS.tableTitle}pt; padding-top: 16pt; font-size: 12pt; line-height: 18pt; }
table { width: 100%; border-spacing: 0; }
th, td { padding-inline-start: 8pt; text-align: start; }
th:first-child, td:first-child { padding-inline-start: 0; }
th { height: ${HEIGHTS.tableHeader}pt; padding-bottom: 4pt; border-bottom: 0.75pt solid ${textPrimary}; font-size: 7.5pt; line-height: 10pt; font-weight: 600; vertical-align: bottom; }
td { height: ${HEIGHTS.textLine + HEIGHTS.rowPadding}pt; padding-top: 3pt; border-top: 0.75pt solid ${divider}; vertical-align: top; white-space: nowrap; }
tbody > :first-child td { border-top-color: transparent; }
td.text { padding-bottom: 2.25pt; white-space: normal; }
.number { text-align: end; }
td.number:last-child { font-weight: 600; }
.note td { height: auto; padding-top: 0; padding-bottom: 3pt; border: 0; white-space: pre-line; }
.total td { border-top-color: ${textPrimary}; font-weight: 700; }

.totals { width: 55%; margin-inline-start: auto; padding-top: ${HEIGHTS.closingGap}pt; font-size: 10pt; }
.totals dt { color: inherit; }
.totals > div { height: ${HEIGHTS.subtotal}pt; padding: 0 12pt; }
.totals > :last-child { height: ${HEIGHTS.grandTotal}pt; align-items: center; border: 1.5pt solid; border-radius: 8pt; font-size: 12pt; font-weight: 700; }
.signatures { display: flex; height: ${HEIGHTS.signatureRow}pt; align-items: flex-end; gap: 16pt; }
.signatures p { flex: 2; padding-top: 3pt; border-top: 0.75pt solid ${textPrimary}; }
.signatures p:last-child { flex: 1; }
`;
}
