import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import {
  getMaterialName,
  getScheduleRow,
  type ScheduleRow,
  type SurfaceRow,
} from '@/domain/quotation/finishSchedule';
import { estimateFinishMass } from '@/domain/quotation/massEstimate';
import { isSupplied } from '@/domain/quotation/surfaceChoices';

import { getSampleFileId } from '../documentImages';
import { NO_VALUE, renderKey, renderSwatch } from '../elements';
import { html, type Markup } from '../markup';
import { createTitledPages } from '../pageFrame';
import { createPlainSection, type Section } from '../pagination';
import type { IssueSet, PageRenderer } from '../types';
import { buildFinishTable } from './finishTable';

export const MIN_BOARD_HEIGHT_PX = 220;
const MASS_TOTAL_HEIGHT_PX = 76;
const OWN_SAMPLE_NOTE =
  'An “own sample” is the designer’s own material, not a catalogue option; its code is the supplier’s reference.';
const FIRE_CLASS_NOTE = 'Fire classes are the suppliers’ figures.';

function renderTile(row: ScheduleRow, uri: string | undefined): Markup {
  return html`<figure>
    ${renderSwatch(uri, row.swatch?.color)}
    <figcaption>
      ${renderKey(row.key)}
      <p>
        <b><bdi>${getMaterialName(row)}</bdi></b> <span class="muted">${row.label}</span>
      </p>
    </figcaption>
  </figure>`;
}

/** Renders a tile for each material that is to be supplied, the walls first. */
function renderTiles({ schedule, images, record }: IssueSet): Markup[] {
  const { trimFinish, doorFinish } = record.content.design;
  const getUri = (row: SurfaceRow): string | undefined =>
    row.isCustomPrint ? images.print?.uri : images.sampleUrisByFileId[getSampleFileId(row) ?? ''];
  const rows = sortBy(schedule.surfaces.filter(isSupplied), ({ surface }) => surface !== 'wall');
  return compact([
    ...rows.map((row) => renderTile(row, getUri(row))),
    trimFinish &&
      trimFinish.name !== doorFinish?.name &&
      renderTile(getScheduleRow(schedule, 'trim'), images.sampleUrisByFileId[trimFinish.thumbnailFileId]),
  ]);
}

/** The first tile has a column of its own, beside two rows of the others. */
function buildBoard([mainTile, ...otherTiles]: Markup[]): Section {
  const rows = chunk(otherTiles, Math.ceil(otherTiles.length / 2)).map(
    (tiles) => html`<div class="tiles">${tiles}</div>`,
  );
  return createPlainSection({
    markup: html`<div class="board">
      ${mainTile} ${rows.length > 0 && html`<div class="rows">${rows}</div>`}
    </div>`,
    heightPx: MIN_BOARD_HEIGHT_PX,
  });
}

function buildMassTotal({ schedule: { surfaces }, record }: IssueSet): Section {
  const { total, note } = estimateFinishMass(surfaces, record.content.units);
  const notes = compact([
    note,
    surfaces.some(({ isOwnSample }) => isOwnSample) && OWN_SAMPLE_NOTE,
    surfaces.some(({ option }) => option?.fireClass) && FIRE_CLASS_NOTE,
  ]);
  const markup = html`<p class="total">
      <span>Estimated finish mass, one cabin</span> <span>${total ?? NO_VALUE}</span>
    </p>
    <p class="caption">${notes.join(' ')}</p>`;
  return createPlainSection({ markup, heightPx: MASS_TOTAL_HEIGHT_PX });
}

/** The board takes the height that the schedule leaves, or a page of its own if that is too little. */
export function createMaterialsPages(issueSet: IssueSet): PageRenderer[] {
  const createPages = (sections: Section[]): PageRenderer[] =>
    createTitledPages(issueSet, 'Materials', sections);
  const tiles = renderTiles(issueSet);
  const boardSections = tiles.length > 0 ? [buildBoard(tiles)] : [];
  const scheduleSections = [buildFinishTable(issueSet), buildMassTotal(issueSet)];
  const sharedPages = createPages([...boardSections, ...scheduleSections]);
  return sharedPages.length === 1
    ? sharedPages
    : [...createPages(boardSections), ...createPages(scheduleSections)];
}
