import type { Report } from '../../../../data/reports/reports-repository';
import { MISSING_VALUE } from '../../../../i18n/formatter/unit-formatter';
import { ILLUSTRATION_COLORS } from '../../../../theme/illustration-colors';
import { LOGO_PATHS } from '../../../../theme/logo-paths';
import type { ReportContext } from '../report-context';
import { listSubtotals } from '../subtotals';
import { escapeHtml, renderUserText } from './html-text';
import { estimateLineCount, type Block } from './pagination';
import { FONT_SIZES, HEIGHTS } from './stylesheet';

/** In points: the width that a grand total in the millions leaves for the vehicle's name. */
const TITLE_WIDTH = 300;

function renderLogo(): string {
  const paths = LOGO_PATHS.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`);
  return `<svg viewBox="0 0 100 100" stroke="${ILLUSTRATION_COLORS.stroke}" stroke-width="4" stroke-linejoin="round">${paths.join('')}</svg>`;
}

function renderFigure(label: string, value: string | null): string {
  return `<div><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value ?? MISSING_VALUE)}</dd></div>`;
}

/** The top of the first page: vehicle, period, grand total and distance figures. */
export function buildOpeningBlock(report: Report, context: ReportContext): Block {
  const { t, formatter, today } = context;
  const { openingOdometerKm, closingOdometerKm, distanceKm, costPer100Km } = report.figures;
  const titleLineCount = estimateLineCount(report.vehicle.name, FONT_SIZES.title, TITLE_WIDTH);
  const headingHeight = HEIGHTS.heading + titleLineCount * HEIGHTS.titleLine;
  const createdOn = t('report.createdOn', { date: formatter.formatDate(today, 'long') });
  const figures = [
    renderFigure(t('report.openingOdometer'), formatter.formatExactDistance(openingOdometerKm)),
    renderFigure(t('report.closingOdometer'), formatter.formatExactDistance(closingOdometerKm)),
    renderFigure(t('common.distance'), formatter.formatExactDistance(distanceKm)),
    renderFigure(
      t('common.costPer100', { unit: formatter.distanceUnitLabel }),
      formatter.formatCostPer100(costPer100Km),
    ),
  ];

  return {
    height: HEIGHTS.masthead + headingHeight + HEIGHTS.figures,
    html: `
      <div class="masthead">
        <p class="brand">${renderLogo()}${escapeHtml(t('common.appName'))}</p>
        <p class="secondary">${escapeHtml(createdOn)}</p>
      </div>
      <div class="heading" style="min-height: ${headingHeight}pt">
        <div>
          <p class="document-type">${escapeHtml(t('report.title'))}</p>
          <h1>${renderUserText(report.vehicle.name)}</h1>
          <p>${escapeHtml(formatter.formatDateRange(report.range))}</p>
        </div>
        <dl>${renderFigure(t('report.grandTotal'), formatter.formatMoney(report.grandTotal))}</dl>
      </div>
      <dl class="figures">${figures.join('')}</dl>`,
  };
}

/** One block, so that the signatures are always on the same page as the amount that they approve. */
export function buildClosingBlock(report: Report, { t, formatter }: ReportContext): Block {
  const subtotals = listSubtotals(report, t);
  const totals = [...subtotals, { label: t('report.grandTotal'), amount: report.grandTotal }].map(
    ({ label, amount }) => renderFigure(label, formatter.formatMoney(amount)),
  );
  const signatureRows = [t('report.claimantName'), t('report.approvedBy')].map((nameLabel) => {
    const lines = [nameLabel, t('report.signature'), t('common.date')].map(
      (label) => `<p>${escapeHtml(label)}</p>`,
    );
    return `<div class="signatures secondary">${lines.join('')}</div>`;
  });

  return {
    html: `<dl class="totals">${totals.join('')}</dl>${signatureRows.join('')}`,
    height:
      HEIGHTS.closingGap +
      subtotals.length * HEIGHTS.subtotal +
      HEIGHTS.grandTotal +
      signatureRows.length * HEIGHTS.signatureRow,
  };
}
