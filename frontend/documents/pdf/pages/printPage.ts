import { formatDimensions } from '@/domain/cabin/lengths';
import { computePrintPanel } from '@/domain/cabinLayout/ceiling';
import { formatPixelSize } from '@/domain/images/imageMessages';
import { computePrintCrop, type PrintCrop } from '@/domain/images/printFraming';
import {
  computePrintPpi,
  computeProductionSize,
  PRODUCTION_PRINT_PPI,
} from '@/domain/images/printResolution';
import { getScheduleRow } from '@/domain/quotation/finishSchedule';

import { unrotateCrop } from '../documentImages';
import { renderDefinition } from '../elements';
import { html } from '../markup';
import { createTitledPage } from '../pageFrame';
import type { FramedPrintImage, IssueSet, PageRenderer } from '../types';

const MAX_IMAGE_SIDE_PX = 620;
const CROP_DECIMALS = 3;

function formatCrop(crop: PrintCrop): string {
  const { x, y, width, height } = unrotateCrop(crop);
  return Object.entries({ Left: x, top: y, width, height })
    .map(([name, fraction]) => `${name} ${fraction.toFixed(CROP_DECIMALS)}`)
    .join(', ');
}

export function createPrintPage(issueSet: IssueSet, { uri, storedSize }: FramedPrintImage): PageRenderer {
  const { design, units } = issueSet.record.content;
  const panel = computePrintPanel(design.size);
  const crop = computePrintCrop(storedSize, panel, design.print?.transform ?? null);
  const storedPpi = Math.round(computePrintPpi(storedSize, crop, panel));
  const pxPerMm = MAX_IMAGE_SIDE_PX / Math.max(panel.widthMm, panel.depthMm);

  const content = html`<p class="muted">
      As seen from below, looking up from the entrance. Print it this way round.
    </p>
    <figure class="print">
      <span>Door side</span>
      <img
        alt="Ceiling print"
        width="${panel.widthMm * pxPerMm}"
        height="${panel.depthMm * pxPerMm}"
        src="${uri}"
      />
      <span class="muted">Rear wall</span>
    </figure>
    <dl class="facts print-facts">
      ${renderDefinition('Panel (W × D)', formatDimensions([panel.widthMm, panel.depthMm], units))}
      ${renderDefinition('Crop, as fractions of the image', formatCrop(crop))}
      ${renderDefinition('Then rotate', crop.rotationDegrees === 0 ? 'No' : `${crop.rotationDegrees}° clockwise`)}
    </dl>
    <dl class="facts print-facts">
      ${renderDefinition('Stored copy', `${formatPixelSize(storedSize)}, ${storedPpi} ppi at full size`)}
      ${renderDefinition(`Original needed for ${PRODUCTION_PRINT_PPI} ppi`, formatPixelSize(computeProductionSize(storedSize, crop, panel)))}
      ${renderDefinition('Key', getScheduleRow(issueSet.schedule, 'ceiling').key)}
    </dl>
    <p class="callout">
      The stored copy is for reference. Ask the designer for the original image, and apply this crop to it.
    </p>`;
  return createTitledPage(issueSet, 'Ceiling print', content);
}
