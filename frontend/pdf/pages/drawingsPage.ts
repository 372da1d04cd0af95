import { UNIT_NAMES } from '@/domain/cabin/lengths';
import { computeCabinLayout } from '@/domain/cabinLayout/computeCabinLayout';
import type { FinishSchedule } from '@/domain/quotation/finishSchedule';

import { createCanvas } from '../drawings/canvas';
import { drawFrontElevation, drawWallElevation } from '../drawings/elevations';
import { drawCeilingPlan, drawFloorPlan } from '../drawings/plans';
import { chooseScaleDenominator } from '../drawings/scale';
import { html, type Markup } from '../markup';
import type { DocumentInput } from '../types';
import { renderKey } from './elements';

export function renderDrawingsPage(
  { design, units, pageSetup }: DocumentInput,
  schedule: FinishSchedule,
): Markup {
  const layout = computeCabinLayout(design);
  const scaleDenominator = chooseScaleDenominator(design.size, pageSetup);
  const canvas = createCanvas(scaleDenominator, units, schedule);
  const drawingsByCaption = {
    Plan: drawFloorPlan(canvas, layout),
    'Reflected ceiling plan': drawCeilingPlan(canvas, layout),
    'Front wall': drawFrontElevation(canvas, layout.walls.front),
    'Left wall': drawWallElevation(canvas, layout, 'left'),
    'Rear wall': drawWallElevation(canvas, layout, 'rear'),
    'Right wall': drawWallElevation(canvas, layout, 'right'),
  };
  const figures = Object.entries(drawingsByCaption).map(
    ([caption, drawing]) =>
      html`<figure>
        ${drawing}
        <figcaption>${caption}</figcaption>
      </figure>`,
  );
  const legendEntries = [...schedule.surfaces, ...schedule.fittings]
    .filter((row) => !row.isOmitted)
    .map((row) => html`<span>${renderKey(schedule.keys[row.part])}${row.label}</span>`);

  return html`<h2>Drawings</h2>
    <p><b>Inside dimensions in ${UNIT_NAMES[units]}. They are nominal and must be confirmed on site.</b></p>
    <p class="muted">
      Scale 1:${scaleDenominator} when printed at actual size. Walls are drawn from inside the cabin, and
      named as seen from the landing.
    </p>
    <div class="drawings">${figures}</div>
    <div class="legend">${legendEntries}</div>`;
}
