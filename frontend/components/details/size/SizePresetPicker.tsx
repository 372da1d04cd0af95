import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';

import { PlanPictogram } from '@/components/pictograms/PlanPictogram';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { spacing } from '@/config/theme';
import { usePreferences } from '@/contexts/PreferencesContext';
import { formatFloorSize } from '@/domain/cabin/cabinSize';
import { listSizePresets, matchesPreset, type PresetSize } from '@/domain/cabin/sizePresets';
import type { CabinSize } from '@/types/design';

const MIN_MM_PER_POINT = 40;
const MAX_PLAN_DEPTH_POINTS = 44;
// Part of the previous card stays in view, to show that the row scrolls.
const SCROLL_MARGIN_POINTS = 88;

interface SizePresetPickerProps {
  size: CabinSize;
  onSelect: (size: PresetSize) => void;
}

export function SizePresetPicker({ size, onSelect }: SizePresetPickerProps): ReactNode {
  const { units } = usePreferences();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToCard({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({
      x: Math.max(nativeEvent.layout.x - SCROLL_MARGIN_POINTS, 0),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label="Standard sizes"
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.cards}
    >
      {listSizePresets(units).map((preset) => {
        const isSelected = matchesPreset(size, preset);
        return (
          <ChoiceCard
            key={preset.name}
            label={preset.name}
            description={preset.load ?? formatFloorSize(preset.size, units)}
            isSelected={isSelected}
            onPress={() => onSelect(preset.size)}
            onLayout={(event) => isSelected && scrollToCard(event)}
            style={styles.card}
          >
            <PresetPlan size={preset.size} isSelected={isSelected} />
          </ChoiceCard>
        );
      })}
    </ScrollView>
  );
}

function PresetPlan({ size, isSelected }: { size: PresetSize; isSelected: boolean }): ReactNode {
  return (
    <PlanPictogram
      size={size}
      mmPerPoint={Math.max(size.cabinDepthMm / MAX_PLAN_DEPTH_POINTS, MIN_MM_PER_POINT)}
      wallColor={isSelected ? 'primary' : 'onSurfaceVariant'}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { minWidth: 104 },
});
