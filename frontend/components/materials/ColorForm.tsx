import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PreviewFormLayout } from '@/components/cabin/PreviewFormLayout';
import { FormTextField } from '@/components/ui/FormTextField';
import { NoConnectionBanner } from '@/components/ui/NoConnectionBanner';
import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useFontScale } from '@/hooks/ui/useFontScale';

import { ColorPicker } from './ColorPicker';
import { KindField } from './KindField';
import { LabelFields } from './LabelFields';
import { MaterialCabin } from './MaterialCabin';
import type { MaterialFormProps } from './types';

const CODE_WIDTH_POINTS = 124;

/** A plain color, below the live cabin. */
export function ColorForm({ target, draft, footer }: MaterialFormProps): ReactNode {
  const styles = useStyles();
  const codeWidth = CODE_WIDTH_POINTS * useFontScale();
  const { form, appearance } = draft;

  return (
    <PreviewFormLayout preview={<MaterialCabin target={target} appearance={appearance} />} footer={footer}>
      <NoConnectionBanner message="Saving a sample needs a connection." />
      <View style={styles.row}>
        <View style={styles.picker}>
          <ColorPicker
            value={appearance.baseColor}
            onChange={(color) =>
              form.setValue('baseColor', color, { shouldDirty: true, shouldValidate: true })
            }
          />
        </View>
        <View style={[styles.code, { width: codeWidth }]}>
          <View style={[styles.swatch, { backgroundColor: appearance.baseColor }]} />
          <FormTextField
            control={form.control}
            name="baseColor"
            label="Colour code"
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
          />
        </View>
      </View>
      <KindField surface={target.surface} appearance={appearance} onChange={draft.changeKind} />
      <LabelFields />
    </PreviewFormLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  picker: { flexGrow: 100, flexBasis: 140 },
  code: { flexGrow: 1, gap: spacing.sm },
  swatch: { height: 44, borderRadius: radii.control, borderWidth: 1, borderColor: colors.divider },
}));
