import type { CabinSize, DesignValues, LengthUnits } from '@/types/design';

import { convertInchesToMm } from './lengths';

/** The heights are present only where a kind of lift needs them. */
export type PresetSize = Pick<CabinSize, 'cabinWidthMm' | 'cabinDepthMm' | 'doorWidthMm'> &
  Partial<CabinSize>;

export interface SizePreset {
  name: string;
  /** The rated load, where the size has a usual one. */
  load?: string;
  size: PresetSize;
}

export type LiftTypeId = 'home' | 'apartment' | 'office' | 'hospital';

export interface LiftType {
  id: LiftTypeId;
  name: string;
  values: PresetSize & Partial<DesignValues>;
}

function createMetricSize(cabinWidthMm: number, cabinDepthMm: number, doorWidthMm: number): PresetSize {
  return { cabinWidthMm, cabinDepthMm, doorWidthMm };
}

function createInchSize(widthInches: number, depthInches: number, doorWidthInches: number): PresetSize {
  return createMetricSize(
    convertInchesToMm(widthInches),
    convertInchesToMm(depthInches),
    convertInchesToMm(doorWidthInches),
  );
}

function createBedLiftSize(cabinWidthMm: number, cabinDepthMm: number): PresetSize {
  return { cabinWidthMm, cabinDepthMm, cabinHeightMm: 2300, doorWidthMm: 1300, doorHeightMm: 2100 };
}

const METRIC_SIZES: Record<LiftTypeId, PresetSize> = {
  home: createMetricSize(900, 1200, 700),
  apartment: createMetricSize(1100, 1400, 900),
  office: createMetricSize(1600, 1400, 900),
  hospital: createBedLiftSize(1400, 2400),
};

const US_SIZES: Record<LiftTypeId, PresetSize> = {
  home: createInchSize(36, 48, 32),
  // The default cabin, whatever the units.
  apartment: METRIC_SIZES.apartment,
  office: createInchSize(80, 65, 42),
  hospital: createInchSize(68, 108, 48),
};

const METRIC_PRESETS: SizePreset[] = [
  { name: 'Home', size: METRIC_SIZES.home },
  { name: '6 persons', load: '450 kg', size: createMetricSize(1000, 1300, 800) },
  { name: '8 persons', load: '630 kg', size: METRIC_SIZES.apartment },
  { name: '8 persons, wide', load: '544 kg', size: createMetricSize(1300, 1100, 800) },
  { name: '13 persons, deep', load: '1000 kg', size: createMetricSize(1100, 2100, 900) },
  { name: '13 persons, wide', load: '1000 kg', size: METRIC_SIZES.office },
  { name: '17 persons', load: '1275 kg', size: createMetricSize(2000, 1400, 1100) },
  { name: 'Bed lift', load: '1600 kg', size: METRIC_SIZES.hospital },
  { name: 'Bed lift, long', load: '2000 kg', size: createBedLiftSize(1500, 2700) },
  { name: 'Bed lift, wide', load: '2500 kg', size: createBedLiftSize(1800, 2700) },
];

const US_PRESETS: SizePreset[] = [
  { name: 'US home', size: US_SIZES.home },
  { name: 'US passenger', load: '2500 lb', size: createInchSize(80, 51, 42) },
  { name: 'US office', load: '3500 lb', size: US_SIZES.office },
  { name: 'US hospital', size: US_SIZES.hospital },
  { name: 'US hospital, long', load: '6000 lb', size: createInchSize(69, 120, 48) },
];

/** Lists every preset, starting with those that are round numbers in `units`. */
export function listSizePresets(units: LengthUnits): SizePreset[] {
  return units === 'inches' ? [...US_PRESETS, ...METRIC_PRESETS] : [...METRIC_PRESETS, ...US_PRESETS];
}

/** Compares the floor only; the door and the height do not affect a cabin's capacity. */
export function matchesPreset(size: PresetSize, preset: SizePreset): boolean {
  return preset.size.cabinWidthMm === size.cabinWidthMm && preset.size.cabinDepthMm === size.cabinDepthMm;
}

export function listLiftTypes(units: LengthUnits): LiftType[] {
  const sizes = units === 'inches' ? US_SIZES : METRIC_SIZES;
  return [
    { id: 'home', name: 'Home', values: sizes.home },
    { id: 'apartment', name: 'Apartment', values: sizes.apartment },
    { id: 'office', name: 'Office or hotel', values: sizes.office },
    { id: 'hospital', name: 'Hospital bed', values: { ...sizes.hospital, bumperRailCount: 2 } },
  ];
}
