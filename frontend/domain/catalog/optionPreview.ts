import { resolveDesign } from '@/domain/design/resolveDesign';
import { DEFAULT_DESIGN_VALUES } from '@/domain/projects/projectRules';
import type { CatalogOption, Layout } from '@/types/api';
import type { CabinDesign, LengthUnits } from '@/types/design';

import { createTextureWidthSchema, hexColorSchema } from './catalogFields';
import { type AppearanceInput, getInitialOptionValues, type OptionTarget } from './catalogForms';

interface PreviewInput extends AppearanceInput {
  layout: Layout;
  /** The finish in which a door is shown. */
  doorFinish: string | null;
}

/** A field whose text is not valid yet keeps its initial value. */
function buildDraftOption(target: OptionTarget, input: PreviewInput, units: LengthUnits): CatalogOption {
  const initialValues = getInitialOptionValues(target);

  return {
    ownerId: null,
    description: null,
    thicknessMm: null,
    fireClass: null,
    priceBand: null,
    isPlainColor: false,
    repeatMode: 'natural',
    ...initialValues,
    id: 'draft',
    surface: target.surface,
    name: initialValues.name || `New ${target.surface}`,
    textureFileId: input.textureFileId,
    thumbnailFileId: input.textureFileId,
    material: input.material,
    layout: input.layout,
    baseColor: hexColorSchema.catch(initialValues.baseColor).parse(input.baseColor),
    textureWidthMm: createTextureWidthSchema(units)
      .catch(initialValues.textureWidthMm)
      .parse(input.textureWidthMm),
  };
}

/** Builds the first template's cabin with the option as it is being entered. */
export function buildPreviewDesign(
  target: OptionTarget,
  input: PreviewInput,
  units: LengthUnits,
): CabinDesign {
  const { catalog, surface } = target;
  const [template] = catalog.templates;
  const values = { ...DEFAULT_DESIGN_VALUES, ...template?.design };
  const draftOption = buildDraftOption(target, input, units);
  const design = resolveDesign(
    surface === 'door' ? { ...values, doorFinish: input.doorFinish } : values,
    catalog,
  );

  switch (surface) {
    case 'door':
      return { ...design, door: draftOption };
    case 'wall':
      return { ...design, walls: { left: draftOption, rear: draftOption, right: draftOption } };
    case 'ceiling':
      return { ...design, ceiling: draftOption };
    case 'floor':
      return { ...design, floor: draftOption };
  }
}
