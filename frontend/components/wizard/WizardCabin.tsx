import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CabinView } from '@/components/cabin/CabinView';
import type { WizardStep } from '@/domain/design/wizardSteps';
import { useDesignHistory } from '@/hooks/design/useDesignHistory';
import type { Project } from '@/types/api';
import type { CabinDesign, WallTarget } from '@/types/design';

import { CabinControls } from './CabinControls';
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
  const history = useDesignHistory(project);
  const [isDoorOpen, setIsDoorOpen] = useState(false);
  const [hasRenderer, setHasRenderer] = useState(true);

  return (
    <View style={styles.container}>
      <CabinView
        design={design}
        preset={step.cameraPreset}
        isDoorOpen={step.surface === 'door' && isDoorOpen}
        isInteractive
        onUnavailable={() => setHasRenderer(false)}
        style={StyleSheet.absoluteFill}
      />
      <CabinControls
        {...history}
        projectId={project.id}
        step={step}
        hasRenderer={hasRenderer}
        lightsOn={project.lightsOn}
        isDoorOpen={isDoorOpen}
        onDoorOpenChange={setIsDoorOpen}
        wallTarget={wallTarget}
        onWallTargetChange={onWallTargetChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height holds both rows of controls.
  container: {
    flex: 1,
    minHeight: 160,
    justifyContent: 'space-between',
    paddingBottom: PANEL_OVERLAP_POINTS,
  },
});
