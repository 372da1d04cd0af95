import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_OVERLAY_FONT_SCALE, radii, sizes, spacing } from '@/config/theme';
import { CAMERA_PRESET_CHOICES } from '@/domain/design/designLabels';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { CameraPreset } from '@/types/design';

interface PresetBarProps {
  value: CameraPreset;
  /** Also called for the selected preset. */
  onSelect: (preset: CameraPreset) => void;
}

export function PresetBar({ value, onSelect }: PresetBarProps): ReactNode {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label="Camera" style={styles.bar}>
      {CAMERA_PRESET_CHOICES.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(choice.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="label"
              maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
              color={isSelected ? 'onOverlaySelected' : 'onOverlay'}
              align="center"
            >
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    flexDirection: 'row',
    // Large text takes a second row.
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: sizes.touchTarget / 2 + spacing.xs,
    backgroundColor: colors.overlay,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
  selectedSegment: { backgroundColor: colors.overlaySelected },
}));
