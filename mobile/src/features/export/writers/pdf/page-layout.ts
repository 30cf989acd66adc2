import type { PageLayout } from '../../../../platform/file-access/file-access';

const MARGIN = 40;
const A4: PageLayout = { width: 595, height: 842, margin: MARGIN };
const LETTER: PageLayout = { width: 612, height: 792, margin: MARGIN };
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageLayout(regionCode: string | null): PageLayout {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
