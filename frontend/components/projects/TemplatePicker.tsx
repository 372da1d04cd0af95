import range from 'lodash/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlankCabinPictogram } from '@/components/pictograms/BlankCabinPictogram';
import { Banner } from '@/components/ui/Banner';
import { ChoiceScroller } from '@/components/ui/ChoiceScroller';
import { Field } from '@/components/ui/Field';
import { SelectableTile } from '@/components/ui/SelectableTile';
import { RING_INSET_POINTS } from '@/components/ui/SelectionRing';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/config/theme';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useFontScale } from '@/hooks/ui/useFontScale';

import { TemplatePicture } from './TemplatePicture';

const TILE_WIDTH_POINTS = 104;
const TILE_HEIGHT_POINTS = 124;
// Wide enough for one word of a label at the largest text size.
const MAX_TILE_SCALE = 1.5;
const SKELETON_TILE_COUNT = 3;

interface TemplatePickerProps {
  label: string;
  /** Offers a blank cabin, whose id is undefined. */
  hasBlankChoice?: boolean;
  selectedId: string | undefined;
  onSelect: (templateId: string | undefined) => void;
}

export function TemplatePicker({
  label,
  hasBlankChoice = false,
  selectedId,
  onSelect,
}: TemplatePickerProps): ReactNode {
  const tileScale = Math.min(useFontScale(), MAX_TILE_SCALE);
  const { catalog, error, refresh } = useCatalog();
  const tileSize = { width: TILE_WIDTH_POINTS * tileScale, height: TILE_HEIGHT_POINTS * tileScale };

  return (
    <Field label={label}>
      {!catalog && error && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message="We couldn't load the templates."
          action={{ label: 'Retry', onPress: refresh }}
        />
      )}
      <ChoiceScroller label={label} style={styles.scroller} contentContainerStyle={styles.tiles}>
        {hasBlankChoice && (
          <SelectableTile
            {...tileSize}
            label="Blank"
            isSelected={selectedId === undefined}
            onPress={() => onSelect(undefined)}
          >
            <BlankCabinPictogram />
          </SelectableTile>
        )}
        {catalog?.templates.map((template) => (
          <SelectableTile
            {...tileSize}
            key={template.id}
            label={template.name}
            isSelected={template.id === selectedId}
            onPress={() => onSelect(template.id)}
          >
            <TemplatePicture template={template} />
          </SelectableTile>
        ))}
        {!catalog && !error && (
          <View accessible role="progressbar" aria-label="Loading templates" style={styles.skeletons}>
            {range(SKELETON_TILE_COUNT).map((index) => (
              <View key={index} style={tileSize}>
                <Skeleton style={styles.skeleton} />
              </View>
            ))}
          </View>
        )}
      </ChoiceScroller>
    </Field>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.xl },
  skeletons: { flexDirection: 'row', gap: spacing.xs },
  skeleton: { flex: 1, margin: RING_INSET_POINTS, borderRadius: radii.control },
  tiles: { gap: spacing.xs, paddingHorizontal: spacing.xl - RING_INSET_POINTS },
});
