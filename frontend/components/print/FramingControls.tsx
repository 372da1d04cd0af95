import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { adjustPrint, canAdjustPrint, type PrintAdjustment } from '@/domain/images/printFraming';
import type { PrintFraming } from '@/hooks/images/usePrintFraming';

const ZOOM_STEP_SCALE = 1.25;
const MOVE_STEP_FRACTION = 0.1;

const CONTROLS: { label: string; icon: IconName; adjustment: PrintAdjustment }[] = [
  { label: 'Zoom out', icon: 'remove', adjustment: { scale: 1 / ZOOM_STEP_SCALE } },
  { label: 'Zoom in', icon: 'add', adjustment: { scale: ZOOM_STEP_SCALE } },
  { label: 'Move left', icon: 'arrow-back', adjustment: { translationX: -MOVE_STEP_FRACTION } },
  { label: 'Move right', icon: 'arrow-forward', adjustment: { translationX: MOVE_STEP_FRACTION } },
  { label: 'Move up', icon: 'arrow-up', adjustment: { translationY: -MOVE_STEP_FRACTION } },
  { label: 'Move down', icon: 'arrow-down', adjustment: { translationY: MOVE_STEP_FRACTION } },
];

/** Frames the print without a gesture. A button is disabled at its limit. */
export function FramingControls({ framing }: { framing: PrintFraming }): ReactNode {
  const { image, panel, transform, setTransform } = framing;

  return (
    <View role="toolbar" aria-label="Framing" style={styles.row}>
      {CONTROLS.map(({ label, icon, adjustment }) => (
        <IconButton
          key={label}
          label={label}
          icon={icon}
          isDisabled={!canAdjustPrint(image, panel, transform, adjustment)}
          onPress={() => setTransform(adjustPrint(image, panel, transform, adjustment))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: 324,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
