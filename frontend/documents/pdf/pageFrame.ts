import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';

import { LOGO_SVG } from '@/config/logo';
import type { CompanyDetails } from '@/types/documentRecord';
import type { PageSetup } from '@/types/documents';

import { DISCLAIMER, formatAddress, formatRevision, listProjectTitles } from '../documentText';
import { estimateLineCount } from '../textMetrics';
import { renderTexts } from './elements';
import { type Content, html, type Markup } from './markup';
import { computeContentSize } from './pageSetup';
import { type Block, paginateSections, type Section } from './pagination';
import type { IssueSet, PageRenderer } from './types';

/** Text pages are inset from the margin, which the border of a drawing sheet reaches. */
export const PAGE_PADDING_PX = 12;
export const FOOTER_HEIGHT_PX = 28;
export const CONTACT_WIDTH_PX = 250;
// Four lines of the longest company and project names, and the page's title.
const RUNNING_HEADER_HEIGHT_PX = 100;
const LETTERHEAD = { fontSizePx: 10, lineHeightPx: 14, minLineCount: 5, spacingPx: 30 };

export function computeTextArea(pageSetup: PageSetup): { widthPx: number; heightPx: number } {
  const { widthPx, heightPx } = computeContentSize(pageSetup);
  return { widthPx: widthPx - 2 * PAGE_PADDING_PX, heightPx: heightPx - PAGE_PADDING_PX - FOOTER_HEIGHT_PX };
}

/** Renders the company's logo and name, or Liftelier's if it has neither. */
export function renderBrand({ companyName }: CompanyDetails, logoUri: string | undefined): Markup {
  const isBranded = Boolean(companyName || logoUri);
  const logo = isBranded ? logoUri && html`<img alt="Logo" src="${logoUri}" />` : { source: LOGO_SVG };
  return html`<div class="brand">
    ${logo}
    <b><bdi>${isBranded ? companyName : 'Liftelier'}</bdi></b>
  </div>`;
}

export function buildLetterhead(company: CompanyDetails, logoUri: string | undefined): Block {
  const { fontSizePx, lineHeightPx, minLineCount, spacingPx } = LETTERHEAD;
  const lines = compact([company.companyEmail, company.companyPhone, formatAddress(company.companyAddress)]);
  const lineCount = sumBy(lines, (line) => estimateLineCount(line, fontSizePx, CONTACT_WIDTH_PX));
  return {
    markup: html`<header class="letterhead">
      ${renderBrand(company, logoUri)}
      <address>${lines.map((line) => html`<p><bdi>${line}</bdi></p>`)}</address>
    </header>`,
    heightPx: Math.max(lineCount, minLineCount) * lineHeightPx + spacingPx,
  };
}

// WebKit has no page margin boxes or page counter, so each page carries its own header and footer.
export function renderTextPage(content: Content, pageLabel: string): Markup {
  return html`<section class="page text">
    ${content}
    <footer><span>${DISCLAIMER}</span><span>Made with Liftelier · ${pageLabel}</span></footer>
  </section>`;
}

export function createTitledPage(
  { record, images }: IssueSet,
  title: string,
  content: Content,
): PageRenderer {
  const header = html`<header class="running">
      ${renderBrand(record.content.company, images.logoUri)}
      <p>
        ${renderTexts(listProjectTitles(record.content))} ·
        <span class="unbroken">${formatRevision(record)}</span>
      </p>
    </header>
    <h2>${title}</h2>`;
  return (pageLabel) => renderTextPage([header, content], pageLabel);
}

/** Lays `sections` out on as many pages as they need. */
export function createTitledPages(issueSet: IssueSet, title: string, sections: Section[]): PageRenderer[] {
  const heightPx = computeTextArea(issueSet.pageSetup).heightPx - RUNNING_HEADER_HEIGHT_PX;
  return paginateSections(sections, heightPx).map((content) => createTitledPage(issueSet, title, content));
}
