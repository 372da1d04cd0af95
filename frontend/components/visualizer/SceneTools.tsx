import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { OverlayButton } from '@/components/ui/OverlayButton';
import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

export const UPLOAD_BUTTON_PROPS = { icon: 'cloud-upload-outline', label: 'Upload ceiling print' } as const;

interface SceneToolsProps {
  lightsOn: boolean;
  onLightsChange: (lightsOn: boolean) => void;
  isDoorOpen: boolean;
  onToggleDoors: () => void;
  onReset: () => void;
  onListParts: () => void;
  /** Absent for a read-only design. */
  onUploadPrint?: () => void;
}

function ToolButton(props: ComponentProps<typeof OverlayButton>): ReactNode {
  return <OverlayButton isIconOnly style={useStyles().button} {...props} />;
}

/** The buttons beside the 3D view, in one upright pill. */
export function SceneTools({
  lightsOn,
  onLightsChange,
  isDoorOpen,
  onToggleDoors,
  onReset,
  onListParts,
  onUploadPrint,
}: SceneToolsProps): ReactNode {
  return (
    <View style={useStyles().bar}>
      <ToolButton icon="refresh" label="Reset view" onPress={onReset} />
      <ToolButton
        icon={lightsOn ? 'bulb' : 'bulb-outline'}
        iconColor={lightsOn ? 'lamp' : 'onOverlay'}
        label="Lights"
        isChecked={lightsOn}
        onPress={() => onLightsChange(!lightsOn)}
      />
      <ToolButton
        icon="code-outline"
        iconColor={isDoorOpen ? 'lamp' : 'onOverlay'}
        label={isDoorOpen ? 'Close doors' : 'Open doors'}
        onPress={onToggleDoors}
      />
      <ToolButton icon="list" label="Finishes" onPress={onListParts} />
      {onUploadPrint && <ToolButton {...UPLOAD_BUTTON_PROPS} onPress={onUploadPrint} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingVertical: spacing.xs, borderRadius: radii.full, backgroundColor: colors.overlay },
  button: { backgroundColor: 'transparent' },
}));
