import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OverlayLabel } from '@/components/ui/OverlayLabel';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import { spacing } from '@/config/theme';
import { CAMERA_PRESET_CHOICES } from '@/domain/design/designLabels';
import type { Choice } from '@/types/choice';
import type { CameraPreset } from '@/types/design';

import { OverlayRadioGroup } from './OverlayRadioGroup';

const STANDING_CHOICES: Choice<CameraPreset>[] = [{ value: 'standing', label: 'Stand inside' }];

interface ViewBarProps {
  preset: CameraPreset;
  /** Also called for the selected preset. */
  onSelect: (preset: CameraPreset) => void;
  figurePicker: ReactNode;
}

export function ViewBar({ preset, onSelect, figurePicker }: ViewBarProps): ReactNode {
  const isNarrow = useIsNarrowWindow();

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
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
        {figurePicker}
      </View>
      <OverlayRadioGroup
        label="Camera"
        choices={CAMERA_PRESET_CHOICES}
        value={preset}
        onChange={onSelect}
        renderChoice={({ label }, color) => <OverlayLabel color={color}>{label}</OverlayLabel>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: 512,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  standingChoice: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.sm },
});
