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

export const THROUGH_CABIN: Partial<DesignValues> = {
  ...WALNUT_CABIN,
  ceilingOptionId: 'CL-07',
  secondEntranceWall: 'rear',
  mirrorStyle: 'fullWidth',
  controlPanelStyle: 'fullHeight',
  floorLabels: ['-1', 'G', 'M', '1', '2', '3', '4', 'PH'],
};

export const SIDE_ENTRANCE_CABIN: Partial<DesignValues> = {
  ...WIDE_SIZE,
  doorOptionId: 'DR-02',
  doorFinish: 'White powder coat',
  trimFinish: 'Bronze hairline',
  doorPosition: 'left',
  doorHand: 'right',
  secondEntranceWall: 'right',
  wallOptionId: 'WL-19',
  rearWallOptionId: 'WL-16',
  ceilingOptionId: 'CL-04',
  floorOptionId: 'FL-10',
  handrailStyle: 'flat',
};

export const PANORAMIC_CABIN: Partial<DesignValues> = {
  cabinWidthMm: 1000,
  cabinDepthMm: 1300,
  doorWidthMm: 800,
  doorOptionId: 'DR-08',
  doorFinish: 'Black hairline',
  wallOptionId: 'WL-13',
  rearWallOptionId: 'WL-31',
  ceilingOptionId: 'CL-07',
  floorOptionId: 'FL-10',
  mirrorStyle: 'none',
  controlPanelStyle: 'fullHeight',
  floorLabels: ['G', '1', '2'],
};

export const MEDICAL_CABIN: Partial<DesignValues> = {
  cabinWidthMm: 1400,
  cabinDepthMm: 2400,
  doorWidthMm: 1300,
  doorHeightMm: 2100,
  doorOptionId: 'DR-02',
  doorFinish: 'Hairline stainless',
  secondEntranceWall: 'rear',
  wallOptionId: 'WL-05',
  ceilingOptionId: 'CL-13',
  floorOptionId: 'FL-15',
  mirrorStyle: 'none',
  bumperRailCount: 2,
  controlPanelStyle: 'fullHeight',
};

export const REFIT_CABIN: Partial<DesignValues> = {
  doorOptionId: 'DR-00',
  wallOptionId: 'WL-00',
  rearWallOptionId: 'WL-14',
  ceilingOptionId: 'CL-00',
  floorOptionId: 'FL-00',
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
