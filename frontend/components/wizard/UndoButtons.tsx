import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayButton } from '@/components/ui/OverlayButton';
import { sizes, spacing } from '@/config/theme';
import type { DesignHistory } from '@/hooks/design/useDesignHistory';

export function UndoButtons({ canUndo, canRedo, undoChange, redoChange }: DesignHistory): ReactNode {
  // Undo stays while Redo is shown, so that repeated taps on Undo never land on Redo.
  return (
    <View style={styles.buttons}>
      {(canUndo || canRedo) && (
        <OverlayButton
          isIconOnly
          icon="arrow-undo-outline"
          label="Undo"
          isDisabled={!canUndo}
          onPress={undoChange}
        />
      )}
      {canRedo && <OverlayButton isIconOnly icon="arrow-redo-outline" label="Redo" onPress={redoChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { minHeight: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
});
