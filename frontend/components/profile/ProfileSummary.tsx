import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing, typography } from '@/config/theme';
import { getInitials } from '@/domain/account/displayName';
import { formatPhoneNumber } from '@/domain/account/phoneNumbers';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { User } from '@/types/api';

const AVATAR_SIZE_POINTS = 96;
// Keeps an international number on one line of a 320-point window.
const MAX_PHONE_FONT_SIZE_POINTS = 28;

interface ProfileSummaryProps {
  user: User;
  onEditName: () => void;
}

export function ProfileSummary({ user, onEditName }: ProfileSummaryProps): ReactNode {
  const styles = useStyles();
  const { displayName } = user;
  const initials = getInitials(displayName ?? '');
  const hasName = displayName !== null;
  const phoneVariant = hasName ? 'body' : 'title';

  return (
    <View style={styles.summary}>
      <View aria-hidden style={styles.avatar}>
        {initials ? (
          <Text variant="headline" color="onPrimaryContainer" allowFontScaling={false}>
            {initials}
          </Text>
        ) : (
          <Icon name="person" size={40} color="onPrimaryContainer" />
        )}
      </View>
      <View style={styles.identity}>
        {hasName && (
          <Text variant="title" align="center">
            {displayName}
          </Text>
        )}
        <Text
          variant={phoneVariant}
          color={hasName ? 'onSurfaceMuted' : 'onSurface'}
          align="center"
          maxFontSizeMultiplier={MAX_PHONE_FONT_SIZE_POINTS / typography[phoneVariant].fontSize}
        >
          {formatPhoneNumber(user.phone)}
        </Text>
      </View>
      {user.isStaff && (
        <View>
          <Badge label="Staff" tone="tertiary" />
        </View>
      )}
      <Button
        label={hasName ? 'Edit name' : 'Add your name'}
        icon="create-outline"
        variant="tonal"
        isCompact
        onPress={onEditName}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  avatar: {
    width: AVATAR_SIZE_POINTS,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
  identity: { alignSelf: 'stretch', gap: 2 },
}));
