import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CabinPlaceholder } from '@/components/cabin/CabinPlaceholder';
import { CabinView } from '@/components/cabin/CabinView';
import { PrintPickerSheet } from '@/components/print/PrintPickerSheet';
import { OverlayButton } from '@/components/ui/OverlayButton';
import { spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { CabinDesign, CameraPreset } from '@/types/design';

import { PresetBar } from './PresetBar';
import { VisualizerHeader } from './VisualizerHeader';

interface VisualizerProps {
  title: string;
  /** undefined while the catalog loads. */
  design: CabinDesign | undefined;
  initialPreset: CameraPreset;
  lightsOn: boolean;
  onLightsChange: (lightsOn: boolean) => void;
  /** The project that takes an uploaded print. Absent for a revision, which is read-only. */
  projectId?: string;
}

export function Visualizer({
  title,
  design,
  initialPreset,
  lightsOn,
  onLightsChange,
  projectId,
}: VisualizerProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [camera, setCamera] = useState({ preset: initialPreset, resetKey: 0 });
  const [isDoorOpen, setIsDoorOpen] = useState(false);
  const [hasRenderer, setHasRenderer] = useState(true);
  const [isPickingPrint, setIsPickingPrint] = useState(false);

  function moveCamera(preset: CameraPreset): void {
    setCamera({ preset, resetKey: camera.resetKey + 1 });
  }

  function toggleDoors(): void {
    setIsDoorOpen(!isDoorOpen);
    // The other presets look through the hidden front wall, so they do not show the doors.
    setCamera({ ...camera, preset: 'entrance' });
  }

  function pickPrint(): void {
    setIsPickingPrint(true);
    setCamera({ ...camera, preset: 'ceilingUp' });
  }

  return (
    <View role="main" style={[styles.screen, { paddingBottom: bottom + spacing.lg }]}>
      {design ? (
        <CabinView
          {...camera}
          design={design}
          isDoorOpen={isDoorOpen}
          isInteractive
          onUnavailable={() => setHasRenderer(false)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <CabinPlaceholder />
      )}
      <VisualizerHeader
        title={title}
        action={
          hasRenderer && (
            <OverlayButton
              isIconOnly
              icon="refresh"
              label="Reset view"
              onPress={() => moveCamera(camera.preset)}
            />
          )
        }
      />
      <View style={styles.tools}>
        {hasRenderer && (
          <>
            <OverlayButton
              isIconOnly
              icon={lightsOn ? 'bulb' : 'bulb-outline'}
              iconColor={lightsOn ? 'lamp' : 'onOverlay'}
              label="Lights"
              isChecked={lightsOn}
              onPress={() => onLightsChange(!lightsOn)}
            />
            <OverlayButton
              isIconOnly
              icon="code-outline"
              iconColor={isDoorOpen ? 'lamp' : 'onOverlay'}
              label={isDoorOpen ? 'Close doors' : 'Open doors'}
              onPress={toggleDoors}
            />
          </>
        )}
        {projectId !== undefined && (
          <OverlayButton
            isIconOnly={hasRenderer}
            icon="cloud-upload-outline"
            label="Upload ceiling print"
            onPress={pickPrint}
          />
        )}
      </View>
      {hasRenderer && (
        <View style={styles.presets}>
          <PresetBar value={camera.preset} onSelect={moveCamera} />
        </View>
      )}
      {projectId !== undefined && (
        <PrintPickerSheet
          projectId={projectId}
          isVisible={isPickingPrint}
          onClose={() => setIsPickingPrint(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.sceneBackground },
  tools: { marginTop: 'auto', marginEnd: spacing.lg, alignSelf: 'flex-end', gap: spacing.md },
  presets: { marginTop: spacing.lg, paddingHorizontal: spacing.lg },
}));
