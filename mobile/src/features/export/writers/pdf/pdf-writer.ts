import type { Report } from '../../../../data/reports/reports-repository';
import type { ProgressListener } from '../../../../domain/chunked-work';
import { getLanguage } from '../../../../i18n/languages';
import type { PdfDocument } from '../../../../platform/file-access/file-access';
import type { ReportContext } from '../report-context';
import { escapeHtml, renderUserText } from './html-text';
import { getPageLayout } from './page-layout';
import { createBlockSection, paginateSections } from './pagination';
import { buildClosingBlock, buildOpeningBlock } from './report-blocks';
import { buildEntryTable, buildFuelTypeTable, buildServiceTable } from './report-tables';
import { buildStylesheet, getContentHeight } from './stylesheet';

function renderPages(contents: string[], report: Report, { t, formatter }: ReportContext): string {
  const subject = `${renderUserText(report.vehicle.name)} · ${escapeHtml(formatter.formatDateRange(report.range))}`;
  const pages = contents.map((content, index) => {
    const pageNumber = t('report.pageNumber', { page: index + 1, pageCount: contents.length });
    return `
      <section class="page">
        <main>${content}</main>
        <footer><p>${subject}</p><p>${escapeHtml(pageNumber)}</p></footer>
      </section>`;
  });
  return pages.join('');
}

/** Returns the document that the platform prints to a PDF. */
export async function writePdf(
  report: Report,
  context: ReportContext,
  onProgress?: ProgressListener,
): Promise<Omit<PdfDocument, 'name'>> {
  const page = getPageLayout(context.regionCode);
  const language = getLanguage(context.settings.language);
  const sections = [
    createBlockSection(buildOpeningBlock(report, context)),
    await buildEntryTable(report, context, onProgress),
    await buildFuelTypeTable(report, context),
    await buildServiceTable(report, context),
    createBlockSection(buildClosingBlock(report, context)),
  ];
  const pageContents = paginateSections(sections, getContentHeight(page));

  const html = `<!doctype html>
    <html lang="${language.code}" dir="${language.direction}">
      <head>
        <meta charset="utf-8">
        <title>${escapeHtml(context.t('report.title'))}</title>
        <style>${buildStylesheet(page)}</style>
      </head>
      <body>${renderPages(pageContents, report, context)}</body>
    </html>`;
  return { html, page };
}
