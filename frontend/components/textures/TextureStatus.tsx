import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OverlayButton } from '@/components/ui/OverlayButton';
import { Spinner } from '@/components/ui/Spinner';
import { radii, spacing } from '@/config/theme';
import type { TexturePreparation } from '@/hooks/textures/useTexturePreparation';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

/** An overlay for a preview, which says when it does not show the current settings. */
export function TextureStatus({ preparation }: { preparation: TexturePreparation }): ReactNode {
  const styles = useStyles();

  if (preparation.isUpdating) {
    return (
      <View style={[styles.position, styles.progress]}>
        <Spinner label="Updating the preview" color="onOverlay" />
      </View>
    );
  }
  return (
    preparation.error && (
      <OverlayButton
        icon="refresh"
        label="Update preview"
        onPress={preparation.retryUpdate}
        style={styles.position}
      />
    )
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
  progress: { padding: spacing.md, borderRadius: radii.full, backgroundColor: colors.overlay },
}));
