import uniq from 'lodash/uniq';

import { buildCabinSize, buildCatalogOption, buildDesign } from '@/__tests__/support/factories';
import { computeCabinLayout } from '@/domain/cabinLayout/computeCabinLayout';
import { LAYOUT_CHOICES } from '@/domain/catalog/catalogChoices';
import { computeCabinLighting } from '@/scene/lighting/cabinLighting';

function listEvenlySpacedValues(values: number[]) {
  return values.map((_, index) => expect.closeTo(values[0] + index * (values[1] - values[0])));
}

test.each(LAYOUT_CHOICES.ceiling)(
  'the downlights of $value form the grid that the shader assumes',
  ({ value }) => {
    const ceiling = buildCatalogOption({ surface: 'ceiling', layout: value });
    const layout = computeCabinLayout(buildDesign({ ceiling, size: buildCabinSize(2000, 1400) }));

    const { downlights } = computeCabinLighting(layout);

    const xs = uniq(downlights.map(([x]) => x));
    const zs = uniq(downlights.map(([, z]) => z));
    expect(downlights).toHaveLength(xs.length * zs.length);
    expect([xs, zs]).toEqual([xs, zs].map(listEvenlySpacedValues));
  },
);
