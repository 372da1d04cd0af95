import type { FinishSchedule, ScheduleRow, SurfaceRow } from '@/domain/quotation/finishSchedule';
import { estimateFinishMass } from '@/domain/quotation/massEstimate';
import { formatSurfaceArea, formatMass } from '@/domain/quotation/quantities';

import { html, type Markup } from '../markup';
import type { DocumentInput } from '../types';
import { renderKey, renderSwatch } from './elements';

const NO_VALUE = '–';

export function renderScheduleTable({ units, images }: DocumentInput, schedule: FinishSchedule): Markup {
  const mass = estimateFinishMass(schedule.surfaces, units);

  function renderSurfaceRow(row: SurfaceRow): Markup {
    return html`<tr>
      <td>${renderKey(schedule.keys[row.part])}</td>
      <td>${renderSwatch(row, images)}</td>
      <td class="unbroken">${row.step} ${row.label}</td>
      <td>
        ${row.isSelected ? html`<b>${row.name}</b>` : html`<span class="muted">${row.name}</span>`}
        ${row.isDiscontinued && html`<span class="badge warning">Discontinued</span>`}
      </td>
      <td class="unbroken">${row.code ?? NO_VALUE}</td>
      <td>${row.finish ?? NO_VALUE}</td>
      <td>${row.isCustomPrint ? 'Yes' : 'No'}</td>
      <td class="number">${formatSurfaceArea(row.areaM2, units)}</td>
      <td class="number">${row.massKg === null ? NO_VALUE : formatMass(row.massKg, units)}</td>
    </tr>`;
  }

  function renderFittingRow(row: ScheduleRow): Markup {
    return html`<tr>
      <td>${renderKey(schedule.keys[row.part])}</td>
      <td>${!row.isOmitted && renderSwatch(row, images)}</td>
      <td class="unbroken">${row.label}</td>
      <td colspan="2">${row.name}</td>
      <td colspan="2">${row.finish ?? NO_VALUE}</td>
      <td class="number">${row.areaM2 !== null && formatSurfaceArea(row.areaM2, units)}</td>
      <td></td>
    </tr>`;
  }

  return html`<table class="schedule">
    <thead>
      <tr>
        <th colspan="2">Key</th>
        <th>Step</th>
        <th>Option</th>
        <th>Code</th>
        <th>Finish</th>
        <th>Custom print</th>
        <th class="number">Area</th>
        <th class="number">Mass</th>
      </tr>
    </thead>
    <tbody>
      ${schedule.surfaces.map(renderSurfaceRow)}
    </tbody>
    <tbody class="fittings">
      ${schedule.fittings.map(renderFittingRow)}
    </tbody>
    <tfoot>
      <tr>
        <td colspan="8">
          <b>Estimated finish mass</b>
          <p class="muted">${mass.note}</p>
        </td>
        <td class="number"><b>${mass.total ?? NO_VALUE}</b></td>
      </tr>
    </tfoot>
  </table>`;
}
