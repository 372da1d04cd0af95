import { Image } from 'expo-image';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import sampleCabin from '@/assets/artwork/sign-in.jpg';
import { StoredImage } from '@/components/media/StoredImage';
import { Text } from '@/components/ui/Text';
import { cardShadow, lightColors, radii, spacing } from '@/config/theme';
import type { CompanyFormValues } from '@/domain/account/companyDetails';
import { useStoredImage } from '@/hooks/images/useStoredImage';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

const LOGO_HEIGHT_POINTS = 28;
const MAX_LOGO_WIDTH_POINTS = 84;

/** A miniature of a document's first page. Like paper, it ignores the theme and the text size. */
export function LetterheadPreview({ control }: { control: Control<CompanyFormValues> }): ReactNode {
  const styles = useStyles();
  const {
    logoFileId = null,
    companyName,
    companyEmail,
    companyPhone,
    companyAddress,
  } = useWatch({ control });
  const { image: logo } = useStoredImage(logoFileId);
  const logoWidth = logo
    ? Math.min((LOGO_HEIGHT_POINTS * logo.width) / logo.height, MAX_LOGO_WIDTH_POINTS)
    : 0;

  return (
    <View style={styles.preview}>
      <View aria-hidden style={styles.backdrop}>
        <View style={styles.page}>
          <View style={styles.letterhead}>
            {logo && (
              <StoredImage
                fileId={logoFileId}
                contentFit="contain"
                style={{ width: logoWidth, height: LOGO_HEIGHT_POINTS }}
              />
            )}
            <Text variant="captionStrong" numberOfLines={2} allowFontScaling={false} style={styles.name}>
              {companyName || (logo ? '' : 'Your company')}
            </Text>
            <Text
              variant="caption"
              align="right"
              numberOfLines={4}
              allowFontScaling={false}
              style={styles.contact}
            >
              {compact([companyEmail, companyPhone, companyAddress]).join('\n')}
            </Text>
          </View>
          <Text variant="title" allowFontScaling={false} style={styles.title}>
            Your project
          </Text>
          <Image source={sampleCabin} contentPosition="top" accessibilityLabel="" style={styles.picture} />
        </View>
      </View>
      <Text variant="caption" color="onSurfaceMuted" align="center">
        How it looks on your PDFs and proposals
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { gap: spacing.sm },
  backdrop: {
    alignItems: 'center',
    overflow: 'hidden',
    paddingTop: 20,
    paddingHorizontal: 20,
    borderRadius: radii.card,
    backgroundColor: colors.divider,
  },
  page: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: lightColors.surface,
    boxShadow: cardShadow,
  },
  letterhead: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: lightColors.onSurface,
  },
  name: { flex: 1, lineHeight: 16, color: lightColors.onSurface },
  contact: { maxWidth: '48%', fontSize: 8, lineHeight: 11, color: lightColors.onSurfaceVariant },
  title: { color: lightColors.onSurface },
  picture: { height: 80 },
}));
