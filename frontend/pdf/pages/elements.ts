import type { ScheduleRow } from '@/domain/quotation/finishSchedule';

import { type Content, html, type Markup } from '../markup';
import type { DocumentImages } from '../types';

export function renderKey(letter: string | undefined): Content {
  return letter && html`<span class="key">${letter}</span>`;
}

/** Renders an entry of a `dl` element. */
export function renderDefinition(label: string, value: Content): Markup {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

export function renderSwatch({ part, swatch }: ScheduleRow, images: DocumentImages): Markup {
  const printUri = part === 'ceiling' ? images.print?.swatchUri : undefined;
  const uri = swatch?.fileId ? images.swatchUrisByFileId[swatch.fileId] : printUri;
  if (uri) {
    return html`<img class="swatch" alt="" src="${uri}" />`;
  }
  return swatch
    ? html`<span class="swatch" style="background: ${swatch.color}"></span>`
    : html`<span class="swatch empty"></span>`;
}
