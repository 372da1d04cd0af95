import { memo, type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/config/theme';
import { useStoredImage } from '@/hooks/images/useStoredImage';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useFontScale } from '@/hooks/ui/useFontScale';
import type { CatalogOption, DoorFinish } from '@/types/api';

const SWATCH_SIZE_POINTS = 48;
const TITLE_WIDTH_POINTS = 100;
// Larger text would leave no room for the swatches.
const MAX_TITLE_SCALE = 1.4;

interface FinishSwatchProps {
  finish: DoorFinish;
  isSelected: boolean;
  onSelect: (finishName: string) => void;
}

const FinishSwatch = memo(function FinishSwatch({
  finish,
  isSelected,
  onSelect,
}: FinishSwatchProps): ReactNode {
  const styles = useStyles();
  const texture = useStoredImage(isSelected ? finish.textureFileId : null);

  return (
    <Touchable
      role="radio"
      aria-label={finish.name}
      aria-checked={isSelected}
      aria-busy={texture.isLoading}
      onPress={() => onSelect(finish.name)}
      style={[styles.ring, isSelected && styles.selectedRing]}
    >
      <StoredImage
        fileId={finish.thumbnailFileId}
        placeholderColor={finish.baseColor}
        style={styles.swatch}
      />
      {texture.isLoading && (
        <View style={styles.progress}>
          <Spinner color="onOverlay" />
        </View>
      )}
    </Touchable>
  );
});

interface FinishPickerProps {
  door: CatalogOption | null;
  catalogFinishes: DoorFinish[];
  selectedName: string | null;
  onSelect: (finishName: string) => void;
}

/** The finishes that the chosen door is made in. */
export function FinishPicker({
  door,
  catalogFinishes,
  selectedName,
  onSelect,
}: FinishPickerProps): ReactNode {
  const styles = useStyles();
  const finishes = door?.finishes.flatMap((name) => catalogFinishes.filter((finish) => finish.name === name));
  const scrollViewRef = useRef<ScrollView>(null);
  const titleWidth = TITLE_WIDTH_POINTS * Math.min(useFontScale(), MAX_TITLE_SCALE);

  function scrollToSelection(): void {
    const selectedIndex = finishes?.findIndex((finish) => finish.name === selectedName) ?? 0;
    scrollViewRef.current?.scrollTo({
      x: Math.max(selectedIndex - 1, 0) * SWATCH_SIZE_POINTS,
      animated: false,
    });
  }

  return (
    <View style={styles.row}>
      <View style={[styles.title, { width: door ? titleWidth : '100%' }]}>
        <Text variant="caption" color="onSurfaceMuted" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          Finish
        </Text>
        <Text
          variant="captionStrong"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={styles.name}
        >
          {selectedName ?? 'Choose a door style to see its finishes'}
        </Text>
      </View>
      {finishes && (
        <ScrollView
          ref={scrollViewRef}
          onContentSizeChange={scrollToSelection}
          role="radiogroup"
          aria-label="Door finish"
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.swatches}
        >
          {finishes.map((finish) => (
            <FinishSwatch
              key={finish.name}
              finish={finish}
              isSelected={finish.name === selectedName}
              onSelect={onSelect}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: SWATCH_SIZE_POINTS,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { paddingRight: spacing.xs },
  name: { lineHeight: 15 },
  swatches: { paddingRight: spacing.md },
  ring: {
    width: SWATCH_SIZE_POINTS,
    height: SWATCH_SIZE_POINTS,
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.surface,
  },
  selectedRing: { borderColor: colors.primary },
  progress: {
    position: 'absolute',
    inset: 2,
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  swatch: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
