import type { DesignValues } from '@/types/design';

const WIDE_SIZE = { cabinWidthMm: 1600, cabinDepthMm: 1400, cabinHeightMm: 2400 };

export const STEEL_CABIN: Partial<DesignValues> = {
  doorOptionId: 'DR-01',
  doorFinish: 'Hairline stainless',
  wallOptionId: 'WL-01',
  ceilingOptionId: 'CL-01',
  floorOptionId: 'FL-10',
};

export const WALNUT_CABIN: Partial<DesignValues> = {
  ...WIDE_SIZE,
  doorOptionId: 'DR-01',
  doorFinish: 'Champagne hairline',
  wallOptionId: 'WL-14',
  ceilingOptionId: 'CL-09',
  floorOptionId: 'FL-07',
};

export const MARBLE_CABIN: Partial<DesignValues> = {
  ...WIDE_SIZE,
  doorOptionId: 'DR-01',
  doorFinish: 'Rose gold hairline',
  wallOptionId: 'WL-26',
  ceilingOptionId: 'CL-07',
  floorOptionId: 'FL-06',
  mirrorStyle: 'full',
};
