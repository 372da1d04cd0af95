import type { ReactNode } from 'react';

import { StoredImage } from '@/components/media/StoredImage';
import { IconTile } from '@/components/ui/IconTile';
import { lightColors, radii } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

const LOGO_SIZE_POINTS = 48;

export function CompanyLogo({ fileId }: { fileId: string | null }): ReactNode {
  const styles = useStyles();

  return fileId ? (
    <StoredImage fileId={fileId} contentFit="contain" accessibilityLabel="Company logo" style={styles.logo} />
  ) : (
    <IconTile icon="business-outline" tone="neutral" size={LOGO_SIZE_POINTS} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  logo: {
    width: LOGO_SIZE_POINTS,
    height: LOGO_SIZE_POINTS,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.divider,
    // A logo is stored on white, as it is printed.
    backgroundColor: lightColors.surface,
  },
}));
