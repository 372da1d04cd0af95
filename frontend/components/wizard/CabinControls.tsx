import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayButton } from '@/components/ui/OverlayButton';
import { spacing } from '@/config/theme';
import type { WizardStep } from '@/domain/design/wizardSteps';
import type { DesignHistory } from '@/hooks/design/useDesignHistory';
import type { WallTarget } from '@/types/design';

import { CeilingControls } from './CeilingControls';
import { UndoButtons } from './UndoButtons';
import { WallTargetButton } from './WallTargetButton';

interface CabinControlsProps extends DesignHistory {
  projectId: string;
  step: WizardStep;
  hasRenderer: boolean;
  lightsOn: boolean;
  isDoorOpen: boolean;
  onDoorOpenChange: (isDoorOpen: boolean) => void;
  wallTarget: WallTarget;
  onWallTargetChange: (wallTarget: WallTarget) => void;
}

/** The two rows of buttons over the wizard's 3D view. */
export const CabinControls = memo(function CabinControls({
  projectId,
  step: { surface, cameraPreset },
  hasRenderer,
  lightsOn,
  isDoorOpen,
  onDoorOpenChange,
  wallTarget,
  onWallTargetChange,
  ...history
}: CabinControlsProps): ReactNode {
  const navigation = useNavigation();

  return (
    <>
      <View style={styles.row}>
        <UndoButtons {...history} />
        {hasRenderer && (
          <OverlayButton
            isIconOnly
            icon="expand-outline"
            label="View full screen"
            onPress={() => navigation.navigate('Visualizer', { projectId, preset: cameraPreset })}
          />
        )}
      </View>
      <View style={styles.row}>
        {surface === 'door' && hasRenderer && (
          <OverlayButton
            icon="code-outline"
            label={isDoorOpen ? 'Close doors' : 'Open doors'}
            onPress={() => onDoorOpenChange(!isDoorOpen)}
          />
        )}
        {surface === 'wall' && <WallTargetButton wallTarget={wallTarget} onChange={onWallTargetChange} />}
        {surface === 'ceiling' && <CeilingControls id={projectId} lightsOn={lightsOn} />}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
});
