import { buildFinishSchedule } from '@/domain/quotation/finishSchedule';
import { buildPanelSchedule } from '@/domain/quotation/panelSchedule';
import type { DocumentRecord } from '@/types/documentRecord';
import type { PageSetup, PrintableDocument } from '@/types/documents';

import { createClosingPages } from './pages/closingPages';
import { createCoverPage } from './pages/coverPage';
import { createDrawingSheets } from './pages/drawingSheets';
import { createMaterialsPages } from './pages/materialsPages';
import { createPrintPage } from './pages/printPage';
import { renderDocument } from './renderDocument';
import type { DocumentImages } from './types';

/** Builds the PDF of a revision. It reads nothing but its arguments, so a revision always prints alike. */
export function buildIssueSet(
  record: DocumentRecord,
  images: DocumentImages,
  pageSetup: PageSetup,
): PrintableDocument {
  const { projectName, design, units } = record.content;
  const schedule = buildFinishSchedule(design, units);
  const issueSet = { record, images, pageSetup, schedule, panels: buildPanelSchedule(schedule, units) };
  const pages = [
    createCoverPage(issueSet),
    ...createMaterialsPages(issueSet),
    ...createDrawingSheets(issueSet),
    ...(images.print ? [createPrintPage(issueSet, images.print)] : []),
    ...createClosingPages(issueSet),
  ];
  return renderDocument(`${projectName}, revision ${record.letter}`, pages, pageSetup);
}
