import type { ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';

import { PlanPictogram } from '@/components/pictograms/PlanPictogram';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { ChoiceScroller } from '@/components/ui/ChoiceScroller';
import { useCenteredChoice } from '@/components/ui/useCenteredChoice';
import { useColumnMargin } from '@/components/ui/useColumnMargin';
import { spacing } from '@/config/theme';
import { usePreferences } from '@/contexts/PreferencesContext';
import { formatFloorSize } from '@/domain/cabin/cabinSize';
import { listSizePresets, matchesPreset, type PresetSize, type SizePreset } from '@/domain/cabin/sizePresets';
import type { CabinSize } from '@/types/design';

const MIN_MM_PER_POINT = 48;
const MAX_PLAN_DEPTH_POINTS = 34;

interface PresetCardProps {
  preset: SizePreset;
  isSelected: boolean;
  onSelect: (size: PresetSize) => void;
  onSelectedLayout: (event: LayoutChangeEvent) => void;
}

function PresetCard({
  preset: { name, load, size },
  isSelected,
  onSelect,
  onSelectedLayout,
}: PresetCardProps): ReactNode {
  const { units } = usePreferences();

  return (
    <ChoiceCard
      label={name}
      description={load ?? formatFloorSize(size, units)}
      isSelected={isSelected}
      onPress={() => onSelect(size)}
      onLayout={(event) => isSelected && onSelectedLayout(event)}
      style={styles.card}
    >
      <PlanPictogram
        size={size}
        mmPerPoint={Math.max(size.cabinDepthMm / MAX_PLAN_DEPTH_POINTS, MIN_MM_PER_POINT)}
        wallColor={isSelected ? 'primary' : 'onSurfaceVariant'}
      />
    </ChoiceCard>
  );
}

interface SizePresetPickerProps {
  size: CabinSize;
  onSelect: (size: PresetSize) => void;
}

export function SizePresetPicker({ size, onSelect }: SizePresetPickerProps): ReactNode {
  const { units } = usePreferences();
  const { scrollViewRef, centerChoice } = useCenteredChoice();
  const pageMargin = useColumnMargin() + spacing.lg;

  return (
    <ChoiceScroller
      ref={scrollViewRef}
      label="Standard sizes"
      style={[styles.scroller, { marginHorizontal: -pageMargin }]}
      contentContainerStyle={[styles.cards, { paddingHorizontal: pageMargin }]}
    >
      {listSizePresets(units).map((preset) => (
        <PresetCard
          key={preset.name}
          preset={preset}
          isSelected={matchesPreset(size, preset)}
          onSelect={onSelect}
          onSelectedLayout={centerChoice}
        />
      ))}
    </ChoiceScroller>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  cards: { gap: spacing.sm },
  card: { minWidth: 104 },
});
