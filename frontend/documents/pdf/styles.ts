import { lightColors } from '@/config/theme';
import type { PageSetup } from '@/types/documents';

import { SECTION_HEADING_HEIGHT_PX } from './elements';
import type { Markup } from './markup';
import { CONTACT_WIDTH_PX, FOOTER_HEIGHT_PX, PAGE_PADDING_PX } from './pageFrame';
import { NOTE_TEXT, SIGN_OFF_HEIGHT_PX } from './pages/closingPages';
import { MIN_BOARD_HEIGHT_PX } from './pages/materialsPages';
import { computeContentSize } from './pageSetup';
import { TABLE_CSS } from './table';

const { onSurface, onSurfaceMuted, onSurfaceVariant, divider, outline, surfaceVariant, success, warning } =
  lightColors;

const BASE_CSS = `
  * { box-sizing: border-box; margin: 0; }
  /* iOS drops backgrounds and enlarges paragraphs unless told otherwise. */
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
  body { color: ${onSurface}; font: 10px/14px Inter, -apple-system, Roboto, sans-serif; overflow-wrap: anywhere;
    text-rendering: geometricPrecision; }
  h1 { font-weight: 800; line-height: 1.2; letter-spacing: -0.03em; }
  h2 { margin: 10px 0; font-size: 24px; line-height: 30px; letter-spacing: -0.02em; }
  h3 { font-size: 14px; line-height: 18px; letter-spacing: -0.01em; }
  h4, dt, th, .overline, .signature { color: ${onSurfaceMuted}; font-size: 8px; font-weight: 600; line-height: 11px;
    letter-spacing: 0.05em; text-transform: uppercase; }
  dd, b, .strong { font-weight: 600; }
  i, address { font-style: normal; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th { padding-bottom: 5px; border-bottom: 1px solid ${onSurface}; text-align: left; vertical-align: bottom; }
  td { border-bottom: 1px solid ${divider}; vertical-align: top; }
  .number { padding-right: 0; text-align: right; }
  .muted { color: ${onSurfaceMuted}; }
  .success { color: ${success}; font-weight: 600; }
  .warning { color: ${warning}; font-weight: 600; }
  .unbroken { white-space: nowrap; }
  .caption { margin-top: 4px; color: ${onSurfaceMuted}; font-size: 9px; line-height: 12px; }
  .callout { padding: 10px 14px; background: ${surfaceVariant}; }
  .heading { display: flex; flex: none; align-items: baseline; justify-content: space-between;
    height: ${SECTION_HEADING_HEIGHT_PX}px; padding-top: 20px; }
  .heading span { color: ${onSurfaceMuted}; }
  :not(svg) > .key { display: inline-block; flex: none; width: 15px; border-radius: 8px; background: ${onSurface};
    color: #fff; font-size: 8.5px; font-weight: 700; line-height: 15px; text-align: center; vertical-align: top; }
  .facts { display: flex; flex-wrap: wrap; gap: 8px 20px; margin-bottom: 10px; }
  .facts > div { min-width: 155px; }
  .facts dd { font-size: 11px; line-height: 15px; }
  .swatch { position: relative; display: block; }
  .swatch.empty { border: 1px dashed ${outline}; }
  .swatch img, .no-view { position: absolute; width: 100%; height: 100%; object-fit: cover; }
  .swatch:not(.empty) { outline: 0.5px solid ${divider}; }
  .no-view { display: flex; align-items: center; justify-content: center; padding: 16px; background: ${surfaceVariant};
    color: ${onSurfaceMuted}; text-align: center; }`;

const FRAME_CSS = `
  .page { display: flex; flex-direction: column; }
  .page + .page { break-before: page; }
  .text { padding: ${PAGE_PADDING_PX}px ${PAGE_PADDING_PX}px 0; }
  header, footer, .title, .total, .mass { display: flex; justify-content: space-between; gap: 20px; }
  header { align-items: center; color: ${onSurfaceVariant}; }
  footer { flex: none; align-items: flex-end; height: ${FOOTER_HEIGHT_PX}px; margin-top: auto; color: ${onSurfaceMuted}; font-size: 9px; }
  .brand { display: flex; align-items: center; gap: 0.7em; color: ${onSurface}; }
  .brand b { font-weight: 700; line-height: 1.2; }
  .brand img, .brand svg { flex: none; max-width: calc(4 * var(--logo-height)); max-height: var(--logo-height); }
  .brand svg { width: var(--logo-height); height: var(--logo-height); }
  .letterhead { --logo-height: 44px; margin-bottom: 16px; padding-bottom: 13px; border-bottom: 1px solid ${onSurface}; }
  .letterhead .brand { font-size: 16px; }
  .letterhead address { flex: none; max-width: ${CONTACT_WIDTH_PX}px; text-align: right; }
  .running { --logo-height: 22px; font-size: 9.5px; line-height: 12px; }
  .running p { text-align: right; }
  .title { align-items: flex-end; margin-bottom: 14px; }
  .title .overline { font-size: 9.5px; line-height: 16px; }
  .signature { padding-top: 3px; border-top: 1px solid ${outline}; }`;

const COVER_CSS = `
  .revision { flex: none; min-width: 70px; padding: 7px 8px 5px; border: 1px solid ${onSurface}; text-align: center; }
  .revision dd { font-size: 28px; font-weight: 700; line-height: 30px; }
  .revision small { display: block; color: ${onSurfaceMuted}; font-size: 8px; font-weight: 400; line-height: 11px; }
  /* The picture takes the height that the text leaves. Below 6:5 it shrinks, so long text never crops it.
     The minimum height holds the inset. */
  .hero { flex: 1; position: relative; min-height: 312px; max-height: 700px; margin-bottom: 16px; }
  .hero > img { position: absolute; height: 100%; max-width: 100%; aspect-ratio: 6 / 5; object-fit: cover; }
  .inset { position: absolute; bottom: 0; margin: 12px; padding: 4px; background: #fff; text-align: center; }
  .inset img { display: block; height: 264px; margin-bottom: 4px; }
  .hero + .caption { margin: -10px 0 12px; }
  .history { margin-top: 6px; }
  .history tr:first-child td { font-weight: 600; }`;

const MATERIALS_CSS = `
  .board { display: flex; flex: 1; gap: 10px; min-height: ${MIN_BOARD_HEIGHT_PX}px; }
  .board .rows { display: flex; flex: 2.1; flex-direction: column; gap: 10px; }
  .board .tiles { display: flex; flex: 1; gap: 10px; }
  .board .tiles:first-child { flex: 1.25; }
  .board figure { display: flex; flex: 1; flex-direction: column; gap: 6px; }
  .board .tiles:first-child figure:first-child, .board .tiles:last-child figure:last-child { flex: 1.6; }
  .board .swatch { flex: 1; }
  .board figcaption { display: flex; align-items: flex-start; gap: 5px; font-size: 9.5px; line-height: 15px; }
  .total { margin-top: 10px; font-size: 11.5px; font-weight: 700; }`;

const SHEET_CSS = `
  .sheet { border: 1px solid ${onSurface}; }
  .drawings { display: flex; flex: 1; flex-direction: column; justify-content: space-evenly; }
  .drawings > div { display: flex; align-items: flex-start; justify-content: space-evenly; }
  .drawings figure { display: flex; flex: none; flex-direction: column; align-self: stretch; justify-content: space-between; }
  .drawings figcaption { margin: 4px 0 4px 20px; font-size: 11px; font-weight: 600; line-height: 18px; white-space: nowrap; }
  .drawings figcaption i { display: inline-block; width: 18px; margin-right: 3px; border: 1px solid; border-radius: 9px;
    font-size: 9.5px; line-height: 16px; text-align: center; vertical-align: top; }
  .drawings figcaption small { margin-left: 4px; color: ${onSurfaceMuted}; font-weight: 400; }
  .drawings aside h4 { padding: 10px 0 4px; border-bottom: 1px solid ${onSurface}; }
  .drawings aside p { display: flex; align-items: center; gap: 7px; padding: 3px 0; border-bottom: 1px solid ${divider}; }
  .drawings aside ol { padding-left: 16px; color: ${onSurfaceVariant}; }
  .drawings aside li { margin-top: 5px; }
  .scale-bar { display: flex; align-items: center; gap: 5px; padding: 0 10px 5px; font-size: 8.5px; }
  .scale-bar p { flex: 1; color: ${onSurfaceMuted}; }
  .scale-bar span { display: flex; height: 5px; outline: 0.6px solid; }
  .scale-bar i { flex: 1; }
  .scale-bar i:nth-child(odd) { background: ${onSurface}; }
  .title-block { --logo-height: 32px; display: flex; }
  .title-block .brand { flex: none; flex-direction: column; justify-content: center; gap: 5px; width: 156px; padding: 4px 8px;
    border-top: 1px solid; text-align: center; }
  .title-block dl { display: grid; flex: 1; grid-template-columns: 1fr 90px 98px 96px; }
  .title-block dl > div { padding: 5px 8px; border-top: 1px solid; border-left: 1px solid; line-height: 13px; }`;

const SVG_CSS = `
  .drawings svg { fill: none; stroke: ${onSurface}; stroke-width: 0.6; }
  svg .wall { stroke-width: 1.6; }
  svg polyline.wall { stroke-width: 3; stroke-linecap: square; }
  svg [data-tinted] { fill-opacity: 0.2; }
  svg .glazing { fill: #e8f3fe; }
  svg .light { fill: #fff7d6; }
  svg .travel { stroke-dasharray: 3 2; }
  svg .dimension { stroke: ${onSurfaceVariant}; }
  svg .fitting, svg .mark, svg .note { fill: #fff; }
  svg .key { fill: ${onSurface}; }
  .drawings polyline { fill: none; }
  .drawings text { fill: ${onSurface}; stroke: none; font-weight: 500; }
  .drawings text.mark, .drawings text.key { font-weight: 700; }
  .drawings text.key { fill: #fff; }`;

const PRINT_CSS = `
  .print { display: flex; flex: 1; flex-direction: column; align-items: center; justify-content: center; gap: 8px;
    font-size: 11px; font-weight: 600; }
  .print-facts { display: grid; grid-template-columns: 3fr 4fr 2fr; }
  .print img { outline: 1px solid ${outline}; }`;

const CLOSING_CSS = `
  .result::before { content: ''; display: inline-block; width: 7px; height: 7px; margin-right: 5px; border-radius: 4px;
    background: currentColor; }
  p.note { min-height: ${NOTE_TEXT.lineHeightPx}px; font-size: ${NOTE_TEXT.fontSizePx}px; line-height: ${NOTE_TEXT.lineHeightPx}px; }
  .sign-off { display: flex; gap: 12px; height: ${SIGN_OFF_HEIGHT_PX}px; }
  .sign-off > div { display: flex; flex: 1; flex-direction: column; justify-content: space-between; padding: 8px 12px 6px;
    border: 1px solid; font-size: 11px; }`;

const PROPOSAL_CSS = `
  .subtitle { margin: -10px 0 14px; color: ${onSurfaceVariant}; font-size: 11.5px; }
  .columns { display: flex; gap: 14px; }
  .columns > * { position: relative; flex: 1; }
  .views { flex: 1; min-height: 120px; max-height: 440px; }
  .views img { position: absolute; height: 100%; max-width: 100%; aspect-ratio: 5 / 6; object-fit: cover; }
  .names > * { padding: 12px 0 6px; border-bottom: 1px solid; }
  .ruled > * { border-bottom: 1px solid ${divider}; }
  .choice { display: flex; align-items: center; gap: 10px; padding: 4px 0; line-height: 13px; }
  .choice .swatch { flex: none; width: 28px; height: 28px; }
  .choice .overline { display: block; }
  .mass { padding: 8px 0; }
  .chosen { display: flex; align-items: center; gap: 10px; padding: 9px 12px; background: ${surfaceVariant}; font-size: 12px; font-weight: 600; }
  .chosen i { width: 18px; height: 18px; border: 1px solid; background: #fff; }
  .signatures { margin-top: 44px; }
  .signatures > * { border-color: ${onSurface}; }`;

export function renderStyles(pageSetup: PageSetup): Markup {
  const { widthPt, heightPt, marginPt } = pageSetup;
  const { widthPx, heightPx } = computeContentSize(pageSetup);
  // Chromium prints 96 px to the inch and WebKit 90. WebKit shrinks a wider body to fit, which makes both agree.
  const pageCss = `
    @page { size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt; }
    body { width: ${widthPx}px; }
    .page { min-height: ${heightPx}px; }`;
  const css = [
    TABLE_CSS,
    BASE_CSS,
    FRAME_CSS,
    COVER_CSS,
    MATERIALS_CSS,
    SHEET_CSS,
    SVG_CSS,
    PRINT_CSS,
    CLOSING_CSS,
    PROPOSAL_CSS,
    pageCss,
  ];
  return { source: `<style>${css.join('')}</style>` };
}
