/** Writes contact sheets for judging the picture by eye: all of them, or those named as arguments. */
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { MathUtils } from 'three';

import type { CatalogOption, Surface } from '@/types/api';
import type { CabinSize, CameraPreset, DesignValues, ScaleFigure } from '@/types/design';

import { withCabinRenderer } from './cabinRenderer';
import { renderContactSheet, type Cell, type ContactSheet } from './contactSheet';
import { LARGEST_SIZE, LAYOUT_SHEETS, SMALLEST_SIZE } from './layoutSheets';
import { STEEL_CABIN, WALNUT_CABIN } from './sampleCabins';
import { REPOSITORY_DIRECTORY, starterCatalog } from './starterCatalog';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'output/contact-sheets');
const PORTRAIT_CELL = { width: 270, height: 360 };
const SQUARE_CELL = { width: 300, height: 292 };
const PRESETS: CameraPreset[] = ['entrance', 'corner', 'inside', 'ceilingUp', 'floor', 'standing'];
const FIGURES: ScaleFigure[] = ['person', 'wheelchair'];
const COMBINATION_COUNT = 20;
const COMBINATION_SEED = 7;
/** Plain pale walls show each ceiling's light best. */
const NEUTRAL_CABIN = { ...STEEL_CABIN, wallOptionId: 'WL-19' };
// prettier-ignore
const EXTREME_SIZES: CabinSize[] = [
  SMALLEST_SIZE,
  LARGEST_SIZE,
  { cabinWidthMm: 800, cabinDepthMm: 2700, cabinHeightMm: 3000, doorWidthMm: 700, doorHeightMm: 1900 },
  { cabinWidthMm: 2400, cabinDepthMm: 700, cabinHeightMm: 2100, doorWidthMm: 1200, doorHeightMm: 2000 },
];

function listOptions(surface: Surface): CatalogOption[] {
  return starterCatalog.options.filter((option) => option.surface === surface);
}

function listOptionCells(surface: Surface, preset: CameraPreset, baseValues: Partial<DesignValues>): Cell[] {
  return listOptions(surface).map((option) => ({
    label: `${option.code} ${option.name}`,
    preset,
    values: {
      ...baseValues,
      [`${surface}OptionId`]: option.id,
      ...(surface === 'door' && { doorFinish: option.finishes[0] }),
    },
  }));
}

function pickRandom<Item>(items: Item[]): Item | undefined {
  return items[Math.floor(MathUtils.seededRandom() * items.length)];
}

function listCombinationCells(lightsOn: boolean): Cell[] {
  MathUtils.seededRandom(COMBINATION_SEED);
  return Array.from({ length: COMBINATION_COUNT }, () => {
    const door = pickRandom(listOptions('door'));
    const optionIds = {
      doorOptionId: door?.id,
      wallOptionId: pickRandom(listOptions('wall'))?.id,
      rearWallOptionId: pickRandom(listOptions('wall'))?.id,
      ceilingOptionId: pickRandom(listOptions('ceiling'))?.id,
      floorOptionId: pickRandom(listOptions('floor'))?.id,
    };
    const values: Partial<DesignValues> = {
      ...optionIds,
      doorFinish: pickRandom(door?.finishes ?? []),
      handrailStyle: pickRandom(['none', 'round', 'flat']),
      mirrorStyle: pickRandom(['none', 'half', 'full']),
      controlPanelSide: pickRandom(['left', 'right']),
      colorTemperatureKelvin: pickRandom([3000, 4000, 6000]),
      lightsOn,
    };
    return { label: Object.values(optionIds).join(' '), preset: 'corner', values };
  });
}

const SHEETS: Record<string, ContactSheet> = {
  ...LAYOUT_SHEETS,
  doors: {
    cellSize: PORTRAIT_CELL,
    columnCount: listOptions('door').length,
    cells: [0, 0.5, 1].flatMap((doorOpenFraction) =>
      listOptionCells('door', 'entrance', WALNUT_CABIN).map((cell) => ({ ...cell, doorOpenFraction })),
    ),
  },
  finishes: {
    cellSize: PORTRAIT_CELL,
    columnCount: 6,
    cells: starterCatalog.doorFinishes.map(({ name }) => ({
      label: name,
      preset: 'entrance',
      values: { ...STEEL_CABIN, doorFinish: name },
    })),
  },
  walls: { cellSize: PORTRAIT_CELL, columnCount: 8, cells: listOptionCells('wall', 'corner', STEEL_CABIN) },
  ceilings: {
    cellSize: SQUARE_CELL,
    columnCount: 4,
    cells: listOptionCells('ceiling', 'ceilingUp', NEUTRAL_CABIN),
  },
  lighting: {
    cellSize: PORTRAIT_CELL,
    columnCount: 6,
    cells: listOptionCells('ceiling', 'corner', NEUTRAL_CABIN),
  },
  floors: { cellSize: SQUARE_CELL, columnCount: 5, cells: listOptionCells('floor', 'floor', STEEL_CABIN) },
  'lights-on': { cellSize: PORTRAIT_CELL, columnCount: 7, cells: listCombinationCells(true) },
  'lights-off': { cellSize: PORTRAIT_CELL, columnCount: 7, cells: listCombinationCells(false) },
  figures: {
    cellSize: { width: 360, height: 560 },
    columnCount: PRESETS.length,
    cells: FIGURES.flatMap((figure) =>
      PRESETS.map((preset) => ({ label: preset, preset, figure, doorOpenFraction: 1, values: WALNUT_CABIN })),
    ),
  },
  sizes: {
    cellSize: SQUARE_CELL,
    columnCount: PRESETS.length,
    cells: EXTREME_SIZES.flatMap((size) =>
      PRESETS.map((preset) => ({
        label: `${size.cabinWidthMm} × ${size.cabinDepthMm} × ${size.cabinHeightMm} ${preset}`,
        preset,
        values: { ...WALNUT_CABIN, ...size },
      })),
    ),
  },
};

const sheetNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SHEETS);
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
void withCabinRenderer(async (renderCabin) => {
  for (const name of sheetNames) {
    const sheet = SHEETS[name];
    if (!sheet) {
      throw new Error(`Unknown sheet "${name}"; expected one of: ${Object.keys(SHEETS).join(', ')}.`);
    }
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
    await (await renderContactSheet(sheet, renderCabin)).toFile(outputPath);
    console.log(path.relative(REPOSITORY_DIRECTORY, outputPath));
  }
});
