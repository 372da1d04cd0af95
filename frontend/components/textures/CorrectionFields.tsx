import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/config/theme';
import {
  BRIGHTNESS_STEP_STOPS,
  describeBrightness,
  describeRotation,
  MAX_BRIGHTNESS_STOPS,
} from '@/domain/textures/textureSettings';
import type { TexturePreparation } from '@/hooks/textures/useTexturePreparation';

import { StepperRow } from './StepperRow';

const QUARTER_TURN_COUNT = 4;

/** Turns the texture, and corrects the photo's exposure. */
export function CorrectionFields({
  preparation: { control },
}: {
  preparation: TexturePreparation;
}): ReactNode {
  const { field: turns } = useController({ control, name: 'quarterTurns' });
  const { field: brightness } = useController({ control, name: 'brightnessStops' });

  function turnTexture(direction: 1 | -1): void {
    const quarterTurns = (turns.value + direction + QUARTER_TURN_COUNT) % QUARTER_TURN_COUNT;
    turns.onChange(quarterTurns);
    AccessibilityInfo.announceForAccessibility(describeRotation(quarterTurns));
  }

  function changeBrightness(direction: 1 | -1): void {
    const brightnessStops = brightness.value + direction * BRIGHTNESS_STEP_STOPS;
    brightness.onChange(brightnessStops);
    AccessibilityInfo.announceForAccessibility(describeBrightness(brightnessStops));
  }

  return (
    <View style={styles.rows}>
      <StepperRow label="Direction" value={describeRotation(turns.value)}>
        <IconButton icon="arrow-undo-outline" label="Turn left" onPress={() => turnTexture(-1)} />
        <IconButton icon="arrow-redo-outline" label="Turn right" onPress={() => turnTexture(1)} />
      </StepperRow>
      <StepperRow label="Lighter or darker" value={describeBrightness(brightness.value)}>
        <IconButton
          icon="remove"
          label="Darker"
          isDisabled={brightness.value <= -MAX_BRIGHTNESS_STOPS}
          onPress={() => changeBrightness(-1)}
        />
        <IconButton
          icon="add"
          label="Lighter"
          isDisabled={brightness.value >= MAX_BRIGHTNESS_STOPS}
          onPress={() => changeBrightness(1)}
        />
      </StepperRow>
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.sm } });
