import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SyncStatusLabel } from '@/components/projects/SyncStatusLabel';
import { Icon } from '@/components/ui/Icon';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import { radii, sizes, spacing } from '@/config/theme';
import { useSyncStatus } from '@/hooks/projects/useSyncStatus';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

// Larger text would leave no room for the project's name.
const MAX_BUTTON_LABEL_SCALE = 1.2;

function SyncSubtitle({ projectId }: { projectId: string }): ReactNode {
  return <SyncStatusLabel status={useSyncStatus(projectId)} />;
}

function SizeAndFittingsButton({ projectId }: { projectId: string }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();

  return (
    <Touchable
      aria-label="Size & fittings"
      onPress={() => navigation.navigate('CabinDetails', { projectId })}
      style={[styles.button, isNarrow && styles.narrowButton]}
    >
      {!isNarrow && <Icon name="options-outline" size={18} color="onSurface" />}
      <Text
        variant="captionStrong"
        align="center"
        maxFontSizeMultiplier={MAX_BUTTON_LABEL_SCALE}
        style={styles.label}
      >
        {isNarrow ? 'Size &\nfittings' : 'Size & fittings'}
      </Text>
    </Touchable>
  );
}

export function WizardHeader({ projectId, name }: { projectId: string; name: string }): ReactNode {
  return (
    <ScreenHeader
      exit="close"
      title={name}
      isTitleCentered={false}
      subtitle={<SyncSubtitle projectId={projectId} />}
      action={<SizeAndFittingsButton projectId={projectId} />}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  narrowButton: { paddingHorizontal: spacing.sm, borderRadius: radii.control },
  label: { lineHeight: 16 },
}));
