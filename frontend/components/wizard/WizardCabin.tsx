import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CabinView } from '@/components/cabin/CabinView';
import { SwatchBoard } from '@/components/cabin/SwatchBoard';
import { findSingleSideWall, listFinishedWalls } from '@/domain/design/walls';
import type { WizardStep } from '@/domain/design/wizardSteps';
import type { DesignHistory } from '@/hooks/design/useDesignHistory';
import type { WallTarget } from '@/hooks/design/useWallTarget';
import { useCachedTextureIds } from '@/hooks/scene/useCachedTextureIds';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { PickedPart } from '@/scene/picking/pickPart';
import type { Catalog } from '@/types/api';
import type { CabinDesign } from '@/types/design';

import { CabinControls } from './CabinControls';
import { WALL_PLAN_WIDTH_POINTS } from './WallPlan';
import { PANEL_OVERLAP_POINTS } from './WizardPanel';

// A smaller window has no room for the cabin beside the plan.
const MIN_PLAN_WINDOW_POINTS = { width: 360, height: 660 };
// Keeps the cabin's floor clear of the panel.
const PLAN_VIEW_ZOOM = 0.9;

interface WizardCabinProps {
  projectId: string;
  design: CabinDesign;
  catalog: Catalog;
  step: WizardStep;
  history: DesignHistory;
  wallTarget: WallTarget;
}

/** The live 3D view with the current step's controls over it. */
export function WizardCabin({
  projectId,
  design,
  catalog,
  step: { surface, cameraPreset },
  history,
  wallTarget,
}: WizardCabinProps): ReactNode {
  const styles = useStyles();
  const [isDoorOpen, setIsDoorOpen] = useState(false);
  const [hasRenderer, setHasRenderer] = useState(true);
  const upcomingTextureIds = useCachedTextureIds(catalog, surface);
  const { width, height } = useWindowDimensions();
  const hasRoomForPlan = width >= MIN_PLAN_WINDOW_POINTS.width && height >= MIN_PLAN_WINDOW_POINTS.height;
  const hasWallPlan = surface === 'wall' && hasRenderer && hasRoomForPlan;
  const planFraming = {
    zoom: PLAN_VIEW_ZOOM,
    topInsetFraction: 0,
    leftInsetFraction: WALL_PLAN_WIDTH_POINTS / width,
  };

  function selectTappedWall(pickedPart: PickedPart | null): void {
    const side = listFinishedWalls(design).find((wall) => wall === pickedPart?.side);
    if (side) {
      wallTarget.selectWalls([side]);
    }
  }

  return (
    <View style={styles.container}>
      {hasRenderer && (
        <CabinView
          design={design}
          preset={cameraPreset}
          facedWall={surface === 'wall' ? findSingleSideWall(wallTarget.walls) : undefined}
          framing={hasWallPlan ? planFraming : undefined}
          isDoorOpen={surface === 'door' && isDoorOpen}
          upcomingTextureIds={upcomingTextureIds}
          isInteractive
          onTap={surface === 'wall' ? selectTappedWall : undefined}
          onUnavailable={() => setHasRenderer(false)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <CabinControls
        projectId={projectId}
        surface={surface}
        cameraPreset={cameraPreset}
        history={history}
        hasRenderer={hasRenderer}
        hasWallPlan={hasWallPlan}
        lightsOn={design.lightsOn}
        isDoorOpen={isDoorOpen}
        onDoorOpenChange={setIsDoorOpen}
        secondEntranceWall={design.secondEntranceWall}
        wallTarget={wallTarget}
      />
      {!hasRenderer && <SwatchBoard design={design} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The minimum height holds both rows of controls.
  container: {
    flexGrow: 1,
    minHeight: 160,
    justifyContent: 'space-between',
    paddingBottom: PANEL_OVERLAP_POINTS,
    backgroundColor: colors.sceneBackground,
  },
}));
