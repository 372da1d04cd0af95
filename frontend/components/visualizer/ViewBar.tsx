import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OverlayLabel } from '@/components/ui/OverlayLabel';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import { useIsWideWindow } from '@/components/ui/useIsWideWindow';
import { spacing } from '@/config/theme';
import { CAMERA_PRESET_CHOICES } from '@/domain/design/designLabels';
import type { Choice } from '@/types/choice';
import type { CameraPreset } from '@/types/design';

import { OverlayRadioGroup } from './OverlayRadioGroup';

// Four labels share a 320-point width.
const MAX_PRESET_LABEL_SCALE = 1.1;
const STANDING_CHOICES: Choice<CameraPreset>[] = [{ value: 'standing', label: 'Stand inside' }];

interface ViewBarProps {
  preset: CameraPreset;
  /** Also called for the selected preset. */
  onSelect: (preset: CameraPreset) => void;
  figurePicker: ReactNode;
}

export function ViewBar({ preset, onSelect, figurePicker }: ViewBarProps): ReactNode {
  const isNarrow = useIsNarrowWindow();
  const isWide = useIsWideWindow();

  const standingButton = (
    <OverlayRadioGroup
      label="Passenger's view"
      choices={STANDING_CHOICES}
      value={preset}
      onChange={onSelect}
      renderChoice={({ label }, color) => (
        <View style={styles.standingChoice}>
          {!isNarrow && <Icon name="eye-outline" color={color} />}
          <OverlayLabel color={color}>{label}</OverlayLabel>
        </View>
      )}
    />
  );
  const presetPicker = (
    <OverlayRadioGroup
      label="Camera"
      choices={CAMERA_PRESET_CHOICES}
      value={preset}
      onChange={onSelect}
      renderChoice={({ label }, color) => (
        <OverlayLabel color={color} maxFontSizeMultiplier={MAX_PRESET_LABEL_SCALE}>
          {label}
        </OverlayLabel>
      )}
    />
  );

  if (isWide) {
    return (
      <View style={[styles.bar, styles.row]}>
        {standingButton}
        <View style={styles.widePresets}>{presetPicker}</View>
        {figurePicker}
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        {standingButton}
        {figurePicker}
      </View>
      {presetPicker}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  widePresets: { flex: 1, maxWidth: 400 },
  standingChoice: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.sm },
});
