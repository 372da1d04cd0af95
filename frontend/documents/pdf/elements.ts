import clamp from 'lodash/clamp';

import { estimateTextWidth } from '../textMetrics';
import { type Content, html, type Markup } from './markup';

export const NO_VALUE = '–';
export const SECTION_HEADING_HEIGHT_PX = 44;
const TITLE = { widthPx: 600, minFontSizePx: 18, maxFontSizePx: 42 };

export function renderKey(letter: string): Markup {
  return html`<span class="key">${letter}</span>`;
}

/** `bdi` keeps right-to-left text from reordering the digits and punctuation around it. */
export function renderTexts(texts: string[]): Content {
  return texts.map((text, index) => html`${index > 0 && ' · '}<bdi>${text}</bdi>`);
}

/** Renders an entry of a `dl` element. */
export function renderDefinition(label: string, value: Content): Markup {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

export function renderSectionHeading(title: string, { aside = '', isContinued = false } = {}): Markup {
  return html`<div class="heading">
    <h3>${title}${isContinued && ', continued'}</h3>
    <span>${aside}</span>
  </div>`;
}

/** Renders the image at `uri`, or else `color`, or else an empty frame. */
export function renderSwatch(uri: string | undefined, color: string | undefined): Markup {
  if (uri) {
    return html`<span class="swatch"><img alt="" src="${uri}" /></span>`;
  }
  return color
    ? html`<span class="swatch" style="background: ${color}"></span>`
    : html`<span class="swatch empty"></span>`;
}

/** Renders a 3D picture that fills its parent, or says why there is none. */
export function renderView(uri: string | undefined): Markup {
  return uri
    ? html`<img alt="3D view of the cabin" src="${uri}" />`
    : html`<p class="no-view">The 3D view was not available on the phone that made this document.</p>`;
}

/** Renders the main heading of a document, smaller if it would wrap. */
export function renderTitle(overline: string, title: string): Markup {
  const fittedSizePx = TITLE.widthPx / estimateTextWidth(title, 1);
  return html`<div>
    <p class="overline">${overline}</p>
    <h1 style="font-size: ${clamp(fittedSizePx, TITLE.minFontSizePx, TITLE.maxFontSizePx)}px">
      <bdi>${title}</bdi>
    </h1>
  </div>`;
}

export function renderSignatureLines(): Markup[] {
  return ['Name', 'Signature', 'Date'].map((label) => html`<p class="signature">${label}</p>`);
}
