import { formatDimensions, MM_PER_INCH } from '@/domain/cabin/lengths';
import { computePrintPanel } from '@/domain/cabinLayout/ceiling';
import { type PanelSize, rotateSize } from '@/domain/images/printFraming';
import type { FinishSchedule } from '@/domain/quotation/finishSchedule';

import { html, type Markup } from '../markup';
import type { DocumentInput, FramedPrintImage } from '../types';
import { renderDefinition } from './elements';

const MAX_IMAGE_SIDE_PX = 640;

function renderResolution({ region }: FramedPrintImage, panel: PanelSize): Markup[] {
  const { width, height } = rotateSize(region, region.rotationDegrees);
  const pixelsPerInch = Math.round(width / (panel.widthMm / MM_PER_INCH));
  return [
    renderDefinition('Image as framed', `${width} × ${height} px`),
    renderDefinition('Resolution at full size', `${pixelsPerInch} ppi`),
  ];
}

function renderImage({ uri }: FramedPrintImage, { widthMm, depthMm }: PanelSize): Markup {
  const pxPerMm = MAX_IMAGE_SIDE_PX / Math.max(widthMm, depthMm);
  return html`<figure class="print">
      <span>Door side</span>
      <img alt="Ceiling print" width="${widthMm * pxPerMm}" height="${depthMm * pxPerMm}" src="${uri}" />
      <span class="muted">Rear wall</span>
    </figure>
    <p class="callout">
      This picture shows the framing. Ask the designer for the original image before printing the panel.
    </p>`;
}

export function renderPrintPage(
  { design, units }: DocumentInput,
  { keys }: FinishSchedule,
  image: FramedPrintImage,
): Markup {
  const panel = computePrintPanel(design.size);

  return html`<h2>Ceiling print</h2>
    <p class="muted">As seen from below, looking up from the entrance. Print it this way round.</p>
    <dl>
      ${renderDefinition('Key', keys.ceiling)}
      ${renderDefinition('Panel (W × D)', formatDimensions([panel.widthMm, panel.depthMm], units))}
      ${renderResolution(image, panel)}
    </dl>
    ${renderImage(image, panel)}`;
}
