import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CabinView } from '@/components/cabin/CabinView';
import { OverlayButton } from '@/components/ui/OverlayButton';
import { spacing } from '@/config/theme';
import type { WizardStep } from '@/domain/wizardSteps';
import type { Project } from '@/types/api';
import type { CabinDesign, WallTarget } from '@/types/design';

import { CeilingControls } from './CeilingControls';
import { UndoButtons } from './UndoButtons';
import { WallTargetButton } from './WallTargetButton';
import { PANEL_OVERLAP_POINTS } from './WizardPanel';

interface WizardCabinProps {
  project: Project;
  design: CabinDesign;
  step: WizardStep;
  wallTarget: WallTarget;
  onWallTargetChange: (wallTarget: WallTarget) => void;
}

/** The live 3D view with the current step's controls over it. */
export function WizardCabin({
  project,
  design,
  step,
  wallTarget,
  onWallTargetChange,
}: WizardCabinProps): ReactNode {
  const navigation = useNavigation();
  const [isDoorOpen, setIsDoorOpen] = useState(false);
  const [hasRenderer, setHasRenderer] = useState(true);
  const { surface, cameraPreset } = step;

  return (
    <View style={styles.container}>
      <CabinView
        design={design}
        preset={cameraPreset}
        isDoorOpen={surface === 'door' && isDoorOpen}
        isInteractive
        onUnavailable={() => setHasRenderer(false)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.controls}>
        <UndoButtons project={project} />
        {hasRenderer && (
          <OverlayButton
            isIconOnly
            icon="expand-outline"
            label="View full screen"
            onPress={() => navigation.navigate('Visualizer', { projectId: project.id, preset: cameraPreset })}
          />
        )}
      </View>
      <View style={styles.controls}>
        {surface === 'door' && hasRenderer && (
          <OverlayButton
            icon="code-outline"
            label={isDoorOpen ? 'Close doors' : 'Open doors'}
            onPress={() => setIsDoorOpen(!isDoorOpen)}
          />
        )}
        {surface === 'wall' && <WallTargetButton wallTarget={wallTarget} onChange={onWallTargetChange} />}
        {surface === 'ceiling' && <CeilingControls id={project.id} lightsOn={project.lightsOn} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'space-between', paddingBottom: PANEL_OVERLAP_POINTS },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
});
