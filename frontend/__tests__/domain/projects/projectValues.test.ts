import { buildCabinSize } from '@/__tests__/support/factories';
import { completeGroups } from '@/domain/projects/projectValues';

test('part of a size is completed with the default dimensions, and with no other group', () => {
  const values = completeGroups({ name: 'Lobby A', cabinWidthMm: 1600 });

  expect(values).toEqual({ name: 'Lobby A', ...buildCabinSize(1600) });
});
