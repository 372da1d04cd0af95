import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { designArbitrary } from '@/__tests__/support/designArbitraries';
import { getArea, hasOverlap } from '@/domain/cabinLayout/shapes';
import { buildFinishSchedule, listScheduleRows } from '@/domain/quotation/finishSchedule';
import { listRegions } from '@/domain/quotation/regions';

const PRINT_CEILING = { ceiling: null, print: { fileId: 'print-1', transform: null } };

function checkSchedules(assertSchedule) {
  fc.assert(
    fc.property(designArbitrary, fc.constantFrom({}, {}, PRINT_CEILING), (design, ceiling) => {
      const schedule = buildFinishSchedule({ ...design, ...ceiling }, 'millimeters');
      assertSchedule({
        size: design.size,
        rows: listScheduleRows(schedule),
        regions: listRegions(schedule.layout),
      });
    }),
  );
}

test('every drawn region is in exactly one row', () => {
  checkSchedules(({ rows, regions }) => {
    const rowCounts = regions.map(({ part }) => rows.filter(({ parts }) => parts.includes(part)).length);

    expect(new Set(rowCounts)).toEqual(new Set([1]));
  });
});

test('no two regions of a face overlap', () => {
  checkSchedules(({ regions }) => {
    const overlappingRegions = regions.filter((region) =>
      regions.some(
        (other) =>
          other !== region && other.face === region.face && hasOverlap(other.outline, region.outline),
      ),
    );

    expect(overlappingRegions).toEqual([]);
  });
});

test("the rows and what is kept add up to the cabin's six faces", () => {
  checkSchedules(({ size, rows, regions }) => {
    const { cabinWidthMm: width, cabinDepthMm: depth, cabinHeightMm: height } = size;
    const keptMm2 = sumBy(regions, ({ status, outline }) => (status === 'existing' ? getArea(outline) : 0));

    expect(sumBy(rows, 'areaM2') * 1e6 + keptMm2).toBeCloseTo(
      2 * (width * depth + width * height + depth * height),
      0,
    );
  });
});
