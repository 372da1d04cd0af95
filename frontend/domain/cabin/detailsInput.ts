import { z } from 'zod';

import { projectNotesSchema } from '@/domain/projects/projectNotes';
import type { Project } from '@/types/api';
import type { CabinSize, LengthUnits } from '@/types/design';

import { type CabinSizeInput, createCabinSizeSchema, formatCabinSizeInput, SIZE_FIELDS } from './cabinSize';
import { floorLabelsSchema } from './floorLabels';
import { formatLengthInput } from './lengthInput';
import { parseLength } from './parseLength';

/** The text fields of Size & fittings. */
export type DetailsInput = CabinSizeInput & { floorLabels: string; notes: string };
export type DetailsField = keyof DetailsInput;

interface ParsedDetails {
  /** The typed texts, and the project's current values for every other field. */
  input: DetailsInput;
  /** Undefined while a size field is invalid. */
  size: CabinSize | undefined;
  /** The other typed values; undefined while one is invalid. */
  textChanges: Partial<Pick<Project, 'floorLabels' | 'notes'>> | undefined;
  errors: Partial<Record<DetailsField, string>>;
}

/** In the order of the screen. */
export const DETAILS_FIELDS: readonly DetailsField[] = [...SIZE_FIELDS, 'floorLabels', 'notes'];

const textChangesSchema = z.object({ floorLabels: floorLabelsSchema, notes: projectNotesSchema }).partial();

export function parseDetails(
  project: Project,
  typedTexts: Partial<DetailsInput>,
  units: LengthUnits,
): ParsedDetails {
  const input = {
    ...formatCabinSizeInput(project, units),
    floorLabels: project.floorLabels?.join(', ') ?? '',
    notes: project.notes,
    ...typedTexts,
  };
  const size = createCabinSizeSchema(units).safeParse(input);
  const textChanges = textChangesSchema.safeParse(typedTexts);
  const issues = [size, textChanges].flatMap(({ error }) => error?.issues ?? []);
  return {
    input,
    size: size.data,
    textChanges: textChanges.data,
    errors: Object.fromEntries(issues.map(({ path, message }) => [String(path[0]), message])),
  };
}

/** Returns the texts of the size fields that `size` sets. */
export function formatSizeTexts(size: Partial<CabinSize>, units: LengthUnits): Partial<CabinSizeInput> {
  const texts: Partial<CabinSizeInput> = {};
  for (const field of SIZE_FIELDS) {
    if (size[field] !== undefined) {
      texts[field] = formatLengthInput(size[field], units);
    }
  }
  return texts;
}

/** Returns each of `texts` that is a length, whether or not it is in range. */
export function parseSizeTexts(texts: Partial<CabinSizeInput>, units: LengthUnits): Partial<CabinSize> {
  const size: Partial<CabinSize> = {};
  for (const field of SIZE_FIELDS) {
    const parsed = parseLength(texts[field] ?? '', units);
    if (parsed.isValid) {
      size[field] = parsed.lengthMm;
    }
  }
  return size;
}
