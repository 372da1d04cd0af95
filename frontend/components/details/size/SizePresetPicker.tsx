import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { PlanPictogram } from '@/components/pictograms/PlanPictogram';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { ChoiceScroller } from '@/components/ui/ChoiceScroller';
import { useColumnMargin } from '@/components/ui/useColumnMargin';
import { sizes, spacing } from '@/config/theme';
import { usePreferences } from '@/contexts/PreferencesContext';
import { formatFloorSize } from '@/domain/cabin/cabinSize';
import { listSizePresets, matchesPreset, type PresetSize, type SizePreset } from '@/domain/cabin/sizePresets';
import type { CabinSize } from '@/types/design';

const MIN_MM_PER_POINT = 40;
const MAX_PLAN_DEPTH_POINTS = 44;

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
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const pageMargin = useColumnMargin() + spacing.lg;

  function scrollToCard({ nativeEvent }: LayoutChangeEvent): void {
    const { x, width } = nativeEvent.layout;
    scrollViewRef.current?.scrollTo({ x: Math.max(x - (windowWidth - width) / 2, 0), animated: false });
  }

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
          onSelectedLayout={scrollToCard}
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
