import mapValues from 'lodash/mapValues';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { spacing } from '@/config/theme';
import { usePreferences } from '@/contexts/PreferencesContext';
import { findSizePreset, SIZE_PRESETS, type SizePreset } from '@/domain/cabin/cabinSize';
import { formatLengthInput } from '@/domain/cabin/lengthInput';
import { formatDimensions } from '@/domain/cabin/lengths';
import type { CabinSizeForm } from '@/hooks/design/useCabinSizeForm';
import { useFontScale } from '@/hooks/ui/useFontScale';
import type { Choice } from '@/types/choice';
import type { CabinSize, LengthUnits } from '@/types/design';

const MIN_FIELD_WIDTH_POINTS = 104;

const FIELD_ROWS: { name: keyof CabinSize; label: string; dependentName?: keyof CabinSize }[][] = [
  [
    { name: 'cabinWidthMm', label: 'Width', dependentName: 'doorWidthMm' },
    { name: 'cabinDepthMm', label: 'Depth' },
    { name: 'cabinHeightMm', label: 'Height', dependentName: 'doorHeightMm' },
  ],
  [
    { name: 'doorWidthMm', label: 'Door width' },
    { name: 'doorHeightMm', label: 'Door height' },
  ],
];

function listSizeChoices(units: LengthUnits): Choice<SizePreset | undefined>[] {
  const presetChoices = SIZE_PRESETS.map((preset) => ({
    value: preset,
    label: formatDimensions([preset.size.cabinWidthMm, preset.size.cabinDepthMm], units),
    description: preset.name,
    detail: preset.description,
  }));
  return [
    ...presetChoices,
    { value: undefined, label: 'Custom size', detail: 'Type the size and the door opening' },
  ];
}

interface CabinSizeFieldsProps extends CabinSizeForm {
  /** Hides the typed fields until "Custom size" is chosen. */
  isInitiallyCollapsed?: boolean;
}

export function CabinSizeFields({
  form,
  enteredSize,
  isInitiallyCollapsed = false,
}: CabinSizeFieldsProps): ReactNode {
  const { units } = usePreferences();
  const fontScale = useFontScale();
  const [isCustomChosen, setIsCustomChosen] = useState(false);
  const preset = enteredSize && !isCustomChosen ? findSizePreset(enteredSize) : undefined;
  const fieldRows = isInitiallyCollapsed && !isCustomChosen ? [] : FIELD_ROWS;

  function choosePreset(chosenPreset: SizePreset | undefined): void {
    setIsCustomChosen(!chosenPreset);
    if (chosenPreset) {
      const presetInput = mapValues(chosenPreset.size, (lengthMm) => formatLengthInput(lengthMm, units));
      // Collapsed fields return to their defaults, so that none holds a value that cannot be seen.
      const otherInput = isInitiallyCollapsed ? form.formState.defaultValues : form.getValues();
      form.reset({ ...otherInput, ...presetInput }, { keepDefaultValues: true });
    }
  }

  return (
    <>
      <SelectField
        label="Cabin size"
        choices={listSizeChoices(units)}
        value={preset}
        onChange={choosePreset}
      />
      {fieldRows.map((fields, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {fields.map(({ name, label, dependentName }) => (
            <View key={name} style={{ flexGrow: 1, flexBasis: MIN_FIELD_WIDTH_POINTS * fontScale }}>
              <FormTextField
                control={form.control}
                name={name}
                label={label}
                dependentName={dependentName}
                suffix={units === 'millimeters' ? 'mm' : undefined}
                inputMode="decimal"
                selectTextOnFocus
              />
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg },
});
