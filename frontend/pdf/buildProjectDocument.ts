import { LOGO_SVG } from '@/config/logo';
import { buildFinishSchedule } from '@/domain/quotation/finishSchedule';
import type { PrintableDocument } from '@/types/documents';

import { html, type Markup } from './markup';
import { renderClosingPages } from './pages/closingPages';
import { renderDrawingsPage } from './pages/drawingsPage';
import { renderOverviewPage } from './pages/overviewPage';
import { renderPrintPage } from './pages/printPage';
import { renderStyles } from './styles';
import type { DocumentInput } from './types';

// WebKit has no page margin boxes or page counter, so each page carries its own header and footer.
function renderPage(content: Markup, projectName: string, pageLabel: string): Markup {
  return html`<section class="page">
    <header><b>${{ source: LOGO_SVG }} Liftelier</b><span>Cabin finish schedule</span></header>
    ${content}
    <footer>
      <span>For quotation, not for fabrication. Confirm colours on physical samples.</span>
      <bdi>${projectName}</bdi>
      <span>· ${pageLabel}</span>
    </footer>
  </section>`;
}

export function buildProjectDocument(input: DocumentInput): PrintableDocument {
  const { project, design, units, pageSetup, images } = input;
  const schedule = buildFinishSchedule(design, units);
  const pages = [
    renderOverviewPage(input, schedule),
    renderDrawingsPage(input, schedule),
    ...(images.print ? [renderPrintPage(input, schedule, images.print)] : []),
    ...renderClosingPages(input),
  ];

  const markup = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${project.name}</title>
        ${renderStyles(pageSetup)}
      </head>
      <body>
        ${pages.map((content, index) => renderPage(content, project.name, `${index + 1} of ${pages.length}`))}
      </body>
    </html>`;
  return { html: markup.source, pageSetup };
}
