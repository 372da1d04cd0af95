import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FullScreenButton } from '@/components/visualizer/FullScreenButton';
import { spacing } from '@/config/theme';
import type { DesignHistory } from '@/hooks/design/useDesignHistory';
import type { CameraPreset } from '@/types/design';

import { StepControls, type StepControlsProps } from './StepControls';
import { UndoButtons } from './UndoButtons';

interface CabinControlsProps extends StepControlsProps {
  cameraPreset: CameraPreset;
  history: DesignHistory;
}

/** Two rows of buttons over the wizard's 3D view, or one row above the swatches that replace it. */
export function CabinControls({ cameraPreset, history, ...stepProps }: CabinControlsProps): ReactNode {
  const { projectId, hasRenderer } = stepProps;

  if (!hasRenderer) {
    return (
      <View style={[styles.row, styles.singleRow]}>
        <UndoButtons {...history} />
        <View style={styles.buttons}>
          <StepControls {...stepProps} />
        </View>
      </View>
    );
  }
  return (
    <>
      <View style={styles.row}>
        <UndoButtons {...history} />
        <FullScreenButton projectId={projectId} preset={cameraPreset} />
      </View>
      <View style={styles.row}>
        <StepControls {...stepProps} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  singleRow: { paddingTop: spacing.sm, paddingBottom: 0 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
