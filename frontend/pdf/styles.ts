import { lightColors } from '@/config/theme';
import type { PageSetup } from '@/types/documents';

import type { Markup } from './markup';
import { computeContentSize } from './pageSetup';

export const NOTE_LINE_HEIGHT_PX = 17;

const {
  onSurface,
  onSurfaceMuted,
  onSurfaceVariant,
  divider,
  outline,
  surfaceVariant,
  warning,
  warningContainer,
} = lightColors;

const BASE_CSS = `
  * { box-sizing: border-box; margin: 0; }
  /* iOS drops backgrounds and enlarges paragraphs unless told otherwise. */
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
  body { color: ${onSurface}; font: 11px/1.35 Inter, -apple-system, Roboto, sans-serif; overflow-wrap: anywhere;
    text-rendering: geometricPrecision; }
  .page { display: flex; flex-direction: column; }
  .page + .page { break-before: page; }
  header { display: flex; align-items: center; justify-content: space-between; margin-bottom: 18px; color: ${onSurfaceMuted}; }
  header b { display: flex; align-items: center; gap: 8px; color: ${onSurface}; font-size: 14px; }
  header svg { width: 24px; height: 24px; }
  footer { display: flex; gap: 3px; margin-top: auto; padding-top: 8px; border-top: 1px solid ${divider}; }
  footer > * { flex: none; color: ${onSurfaceMuted}; font-size: 9px; }
  footer bdi { flex: 1; padding-left: 12px; text-align: right; }
  h1 { font-size: 32px; font-weight: 800; line-height: 1.25; letter-spacing: -0.02em; text-align: left; }
  h1.long { font-size: 20px; }
  h2 { margin-bottom: 2px; font-size: 20px; letter-spacing: -0.02em; }
  dl { display: flex; gap: 32px; margin: 10px 0 14px; }
  dl > div { flex: none; }
  .facts > :nth-child(2) { flex-shrink: 1; }
  dt, thead th { color: ${onSurfaceMuted}; font-size: 9px; font-weight: 600; letter-spacing: 0.05em; text-transform: uppercase; }
  dd { margin-top: 2px; font-size: 12px; font-weight: 600; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 4px 12px 4px 0; border-bottom: 1px solid ${divider}; text-align: left; }
  tr > :last-child { padding-right: 0; }
  thead th { padding-bottom: 6px; border-color: ${onSurfaceMuted}; white-space: nowrap; }
  .muted { color: ${onSurfaceMuted}; }
  .unbroken { white-space: nowrap; }
  .number { text-align: right; white-space: nowrap; }
  .key { display: inline-block; flex: none; width: 18px; border-radius: 9px; background: ${onSurface}; color: #fff;
    font-size: 10px; font-weight: 700; line-height: 18px; text-align: center; }
  .callout { padding: 12px 16px; border-radius: 10px; background: ${surfaceVariant}; }
  .callout > * + * { margin-top: 2px; }
  .warning { color: ${warning}; font-weight: 600; }`;

const OVERVIEW_CSS = `
  /* The views take the height that the schedule leaves, so a longer schedule never adds a page. */
  .views { flex: 1; position: relative; min-height: 120px; margin-bottom: 14px; }
  .views > img { position: absolute; right: 0; width: calc(33.3% - 4px); height: calc(50% - 4px);
    border-radius: 10px; object-fit: cover; }
  .views > img:first-child { left: 0; width: calc(66.7% - 4px); height: 100%; }
  .views > img:last-child { bottom: 0; }
  .sample-board { position: static; display: flex; flex-direction: column; align-items: center; justify-content: center;
    gap: 20px; }
  .samples { display: flex; gap: 12px; font-weight: 600; text-align: center; }
  .samples .swatch { width: 116px; height: 116px; margin-bottom: 6px; border-radius: 10px; }
  .swatch { display: block; width: 34px; height: 34px; border-radius: 6px; object-fit: cover; }
  .swatch.empty { border: 1px dashed ${outline}; }
  .fittings .swatch { height: 16px; border-radius: 4px; }
  .schedule tbody td:nth-child(-n + 2) { width: 1px; padding-right: 10px; }
  .schedule tfoot > tr > * { padding-top: 8px; padding-bottom: 12px; border: 0; vertical-align: top; }
  .schedule tfoot p { font-size: 9.5px; }
  .badge { padding: 1px 6px; border-radius: 8px; background: ${warningContainer}; font-size: 9px; white-space: nowrap; }`;

const DRAWINGS_CSS = `
  .drawings { display: flex; flex: 1; flex-wrap: wrap; align-content: space-evenly; align-items: flex-end; }
  .drawings figure { width: 33.33%; font-size: 12px; font-weight: 600; text-align: center; }
  .drawings svg { display: block; margin: auto; fill: none; stroke: ${onSurface}; stroke-width: 0.6; }
  .drawings text { fill: ${onSurfaceVariant}; stroke: none; font-size: 9.5px; font-weight: 400; text-anchor: middle; }
  .drawings .section { stroke-width: 2; }
  .drawings .opening { stroke-width: 1.3; }
  .drawings .fitting { fill: #fff; }
  .drawings .glass { fill: #dff0fd; }
  .drawings .light { fill: #fff7d6; }
  .drawings .dimension { stroke: ${onSurfaceMuted}; }
  .drawings .movement { stroke-dasharray: 3 2; }
  .drawings .marker circle { fill: ${onSurface}; stroke: #fff; stroke-width: 1; }
  .drawings .marker text { fill: #fff; font-weight: 700; }
  .legend { display: flex; flex-wrap: wrap; gap: 6px 14px; margin-bottom: 12px; font-size: 10px; }
  .legend > span { display: flex; align-items: center; gap: 5px; }`;

const PRINT_CSS = `
  .print { display: flex; flex: 1; flex-direction: column; align-items: center; justify-content: center; gap: 8px;
    font-size: 12px; font-weight: 600; }
  .print img { outline: 1px solid ${outline}; }
  .print + .callout { margin-bottom: 14px; }`;

const CLOSING_CSS = `
  .details dl { flex-wrap: wrap; gap: 12px 0; }
  .details dl > div { width: 33.3%; }
  :not(header) + h2 { margin: 26px 0 8px; }
  .note { min-height: ${NOTE_LINE_HEIGHT_PX}px; font-size: 11.5px; line-height: ${NOTE_LINE_HEIGHT_PX}px; }
  .sign-off { table-layout: fixed; }
  .sign-off td { height: 50px; }`;

export function renderStyles(pageSetup: PageSetup): Markup {
  const { widthPt, heightPt, marginPt } = pageSetup;
  const { widthPx, heightPx } = computeContentSize(pageSetup);
  // Chromium prints 96 px to the inch and WebKit 90. WebKit shrinks a wider body to fit, which makes both agree.
  const pageCss = `
    @page { size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt; }
    body { width: ${widthPx}px; }
    .page { min-height: ${heightPx}px; }`;
  const css = [BASE_CSS, OVERVIEW_CSS, DRAWINGS_CSS, PRINT_CSS, CLOSING_CSS, pageCss].join('');
  return { source: `<style>${css}</style>` };
}
