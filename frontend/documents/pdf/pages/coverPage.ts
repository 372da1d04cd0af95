import compact from 'lodash/compact';

import { formatCabinSize } from '@/domain/cabin/cabinSize';
import { formatCabinCount } from '@/domain/projects/jobDetails';
import { PRINTED_EARLIER_REVISION_COUNT } from '@/domain/revisions/revisionHistory';
import type { DocumentRecord, RevisionSummary } from '@/types/documentRecord';
import { formatList } from '@/utils/formatList';

import { describeIssueStatus, formatAddress, formatIssueDate } from '../../documentText';
import { estimateLineCount } from '../../textMetrics';
import { renderDefinition, renderTexts, renderTitle, renderView } from '../elements';
import { type Content, html, type Markup } from '../markup';
import { buildLetterhead, renderTextPage } from '../pageFrame';
import { packItems } from '../pagination';
import type { IssueSet, PageRenderer } from '../types';

const CHANGES_COLUMN = { widthPx: 520, fontSizePx: 10, maxLineCount: 2 };

/** Omits a fact that has no text. */
function renderFactRow(textsByLabel: Record<string, (string | null)[]>): Content {
  const facts = Object.entries(textsByLabel).filter(([, texts]) => texts.some(Boolean));
  const definitions = facts.map(([label, texts]) => renderDefinition(label, renderTexts(compact(texts))));
  return facts.length > 0 && html`<dl class="facts">${definitions}</dl>`;
}

function renderFacts({ content: { job, designer, design, units }, issueDate }: DocumentRecord): Content {
  return [
    renderFactRow({
      Client: [job.clientName],
      Site: [formatAddress(job.siteAddress)],
      'Lift reference': [job.liftReference],
      Quantity: [job.cabinCount ? formatCabinCount(job.cabinCount) : null],
    }),
    renderFactRow({
      'Cabin (W × D × H)': [formatCabinSize(design.size, units)],
      Date: [formatIssueDate(issueDate)],
      Designer: [designer.displayName, designer.maskedPhone],
    }),
  ];
}

/** Names as many changes as the column holds, and counts the rest. */
function summarizeChanges(changes: string[]): string {
  const { widthPx, fontSizePx, maxLineCount } = CHANGES_COLUMN;
  const [namedChanges = []] = packItems(
    changes,
    (group) => estimateLineCount(group.join('; '), fontSizePx, widthPx) <= maxLineCount,
  );
  const remainingCount = changes.length - namedChanges.length;
  return compact([...namedChanges, remainingCount > 0 && `and ${remainingCount} more`]).join('; ');
}

function renderHistory(record: DocumentRecord): Markup {
  const revisions: RevisionSummary[] = [
    record,
    ...record.earlierRevisions.slice(0, PRINTED_EARLIER_REVISION_COUNT),
  ];
  const rows = revisions.map(
    ({ letter, issueDate, changes }) =>
      html`<tr>
        <td>${letter}</td>
        <td>${formatIssueDate(issueDate)}</td>
        <td>${summarizeChanges(changes) || (letter === 'A' ? 'First issue' : 'Reissued')}</td>
      </tr>`,
  );
  return html`<table class="history">
    <thead>
      <tr>
        <th>Revision</th>
        <th>Date</th>
        <th style="width: ${CHANGES_COLUMN.widthPx}px">What changed</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

/** The inset covers part of one side wall, so it is opposite the control panel. */
function renderDoorInset({ images: { doorViewUri }, schedule }: IssueSet): Content {
  const side = schedule.layout.cabin.controlPanelWall === 'right' ? 'left' : 'right';
  return (
    doorViewUri &&
    html`<figure class="inset" style="${side}: 0">
      <img alt="3D view of the doors" src="${doorViewUri}" />
      <figcaption class="overline">Doors, from the landing</figcaption>
    </figure>`
  );
}

function renderDraftNote({ schedule }: IssueSet): Content {
  const labels = schedule.surfaces.filter((row) => !row.isSelected).map(({ label }) => label.toLowerCase());
  return (
    labels.length > 0 &&
    html`<p class="caption">Still to be chosen: ${formatList(labels)}. The picture shows them plain.</p>`
  );
}

export function createCoverPage(issueSet: IssueSet): PageRenderer {
  const { record, images, schedule } = issueSet;
  const content = html`${buildLetterhead(record.content.company, images.logoUri).markup}
    <div class="title">
      ${renderTitle(`Lift cabin interior · ${describeIssueStatus(schedule)}`, record.content.projectName)}
      <dl class="revision">
        ${renderDefinition('Revision', [record.letter, html` <small>${record.reference}</small>`])}
      </dl>
    </div>
    <div class="hero">${renderView(images.viewUri)} ${renderDoorInset(issueSet)}</div>
    ${renderDraftNote(issueSet)} ${renderFacts(record)} ${renderHistory(record)}`;
  return (pageLabel) => renderTextPage(content, pageLabel);
}
