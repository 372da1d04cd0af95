import type { PageSetup, PrintableDocument } from '@/types/documents';

import { html } from './markup';
import { renderStyles } from './styles';
import type { PageRenderer } from './types';

export function renderDocument(
  title: string,
  pages: PageRenderer[],
  pageSetup: PageSetup,
): PrintableDocument {
  const markup = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${renderStyles(pageSetup)}
      </head>
      <body>
        ${pages.map((renderPage, index) => renderPage(`${index + 1} of ${pages.length}`))}
      </body>
    </html>`;
  return { html: markup.source, pageSetup };
}
