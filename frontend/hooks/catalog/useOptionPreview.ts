import { useMemo } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { usePreferences } from '@/contexts/PreferencesContext';
import type { OptionInput, OptionTarget, OptionValues } from '@/domain/catalog/catalogForms';
import { buildPreviewDesign } from '@/domain/catalog/optionPreview';
import type { CabinDesign } from '@/types/design';

/** The result keeps its identity until the picture changes, so typing a name renders no frame. */
export function useOptionPreview(
  { catalog, surface, option }: OptionTarget,
  control: Control<OptionInput, unknown, OptionValues>,
  finishName: string | undefined,
): CabinDesign {
  const { units } = usePreferences();
  const [textureFileId, textureWidthMm, baseColor, material, layout, finishes] = useWatch({
    control,
    name: ['textureFileId', 'textureWidthMm', 'baseColor', 'material', 'layout', 'finishes'],
  });
  const doorFinish = finishes.find((name) => name === finishName) ?? finishes[0] ?? null;

  return useMemo(
    () =>
      buildPreviewDesign(
        { catalog, surface, option },
        { textureFileId, textureWidthMm, baseColor, material, layout, doorFinish },
        units,
      ),
    [catalog, surface, option, textureFileId, textureWidthMm, baseColor, material, layout, doorFinish, units],
  );
}
