import { formatCabinSize } from '@/domain/cabin/cabinSize';
import type { FinishSchedule } from '@/domain/quotation/finishSchedule';
import { formatDate } from '@/utils/dates';
import { countCodePoints } from '@/utils/text';

import { html, type Markup } from '../markup';
import type { DocumentImages, DocumentInput } from '../types';
import { renderDefinition, renderSwatch } from './elements';
import { renderScheduleTable } from './scheduleTable';

const MAX_LARGE_TITLE_LENGTH = 34;

function renderViews(images: DocumentImages, { surfaces }: FinishSchedule): Markup {
  if (images.viewUris.length > 0) {
    return html`<div class="views">
      ${images.viewUris.map((uri) => html`<img alt="3D view of the cabin" src="${uri}" />`)}
    </div>`;
  }
  return html`<div class="views callout sample-board">
    <div class="samples">
      ${surfaces.map((row) => html`<div>${renderSwatch(row, images)}${row.label}</div>`)}
    </div>
    <p class="muted">3D views were not available on the phone that made this document.</p>
  </div>`;
}

export function renderOverviewPage(input: DocumentInput, schedule: FinishSchedule): Markup {
  const { project, design, designer, date, units, images } = input;
  const isLongTitle = countCodePoints(project.name) > MAX_LARGE_TITLE_LENGTH;
  // `bdi` keeps a right-to-left name from reordering the digits that follow it.
  const designerName = designer.displayName && html`<bdi>${designer.displayName}</bdi> · `;
  const designerPhone = html`<span class="unbroken">${designer.maskedPhone}</span>`;

  return html`<h1 dir="auto" class="${isLongTitle && 'long'}">${project.name}</h1>
    <dl class="facts">
      ${renderDefinition('Date', formatDate(date))}
      ${renderDefinition('Designer', [designerName, designerPhone])}
      ${renderDefinition('Cabin (W × D × H)', formatCabinSize(design.size, units))}
    </dl>
    ${renderViews(images, schedule)} ${renderScheduleTable(input, schedule)}`;
}
