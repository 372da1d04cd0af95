import { listCabinDetails } from '@/domain/cabin/cabinDetails';
import { getWheelchairGuidance, WHEELCHAIR_DISCLAIMER } from '@/domain/cabin/wheelchairGuidance';

import { html, type Markup } from '../markup';
import { computeContentSize } from '../pageSetup';
import { NOTE_LINE_HEIGHT_PX } from '../styles';
import type { DocumentInput } from '../types';
import { renderDefinition } from './elements';

/** Content that stays on one page. Pages are numbered before any layout, so the height is an upper bound. */
interface Block {
  markup: Markup;
  heightPx: number;
}

const HEADER_AND_FOOTER_HEIGHT_PX = 85;
const HEADING_HEIGHT_PX = 62;
const DETAILS_HEIGHT_PX = 245;
const SIGN_OFF_HEIGHT_PX = 240;
// UTF-16 code units on one line when every glyph is a full em wide, as in Chinese.
const MIN_LINE_CAPACITY = 60;

function buildDetailsBlock({ design, units }: DocumentInput): Block {
  const guidance = getWheelchairGuidance(design, units);
  const markup = html`<div class="details">
    <h2>Cabin details</h2>
    <dl>${listCabinDetails(design, units).map(({ label, value }) => renderDefinition(label, value))}</dl>
    <div class="callout">
      <p><b>Wheelchair access: ${guidance.title}</b></p>
      <p>${guidance.description}</p>
      ${guidance.notes.map((note) => html`<p class="warning">${note}</p>`)}
      <p class="muted">${WHEELCHAIR_DISCLAIMER}</p>
    </div>
  </div>`;
  return { markup, heightPx: DETAILS_HEIGHT_PX };
}

/** Returns one block per line. Consecutive empty lines become one, so that they cannot fill a page. */
function buildNoteBlocks(notes: string): Block[] {
  const text = notes.trim().replace(/\n\s*\n/g, '\n\n');
  return (text ? text.split('\n') : []).map((line, index) => {
    const paragraph = html`<p class="note" dir="auto">${line}</p>`;
    const heightPx = Math.max(1, Math.ceil(line.length / MIN_LINE_CAPACITY)) * NOTE_LINE_HEIGHT_PX;
    return index === 0
      ? {
          markup: html`<h2>Notes</h2>
            ${paragraph}`,
          heightPx: HEADING_HEIGHT_PX + heightPx,
        }
      : { markup: paragraph, heightPx };
  });
}

function buildSignOffBlock(): Block {
  const columns = ['Role', 'Name', 'Signature', 'Date'].map((label) => html`<th>${label}</th>`);
  const rows = ['Client', 'Designer', 'Manufacturer'].map(
    (role) =>
      html`<tr>
        <td colspan="4">${role}</td>
      </tr>`,
  );
  const markup = html`<h2>Sign-off</h2>
    <table class="sign-off">
      <thead>
        <tr>
          ${columns}
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>`;
  return { markup, heightPx: SIGN_OFF_HEIGHT_PX };
}

function paginateBlocks(blocks: Block[], pageHeightPx: number): Markup[][] {
  const pages: Markup[][] = [];
  let remainingHeightPx = 0;
  for (const { markup, heightPx } of blocks) {
    if (heightPx > remainingHeightPx) {
      pages.push([]);
      remainingHeightPx = pageHeightPx;
    }
    pages.at(-1)?.push(markup);
    remainingHeightPx -= heightPx;
  }
  return pages;
}

/** Renders the cabin details, notes and sign-off: one page, unless the notes have many lines. */
export function renderClosingPages(input: DocumentInput): Markup[] {
  const blocks = [buildDetailsBlock(input), ...buildNoteBlocks(input.project.notes), buildSignOffBlock()];
  const pageHeightPx = computeContentSize(input.pageSetup).heightPx - HEADER_AND_FOOTER_HEIGHT_PX;
  return paginateBlocks(blocks, pageHeightPx).map((page) => html`${page}`);
}
