import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/config/theme';
import { getInitials } from '@/domain/account/displayName';
import { formatPhoneNumber } from '@/domain/account/phoneNumbers';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { User } from '@/types/api';

const AVATAR_SIZE_POINTS = 96;
// Keep an international number on one line of a 320-point window.
const MAX_TITLE_SCALE = 1.3;
const MAX_PHONE_SCALE = 1.6;

interface ProfileSummaryProps {
  user: User;
  onEditName: () => void;
}

export function ProfileSummary({ user, onEditName }: ProfileSummaryProps): ReactNode {
  const styles = useStyles();
  const { displayName } = user;
  const initials = getInitials(displayName ?? '');
  const phone = formatPhoneNumber(user.phone);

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
        <Text variant="title" align="center" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {displayName ?? phone}
        </Text>
        {displayName !== null && (
          <Text color="onSurfaceMuted" align="center" maxFontSizeMultiplier={MAX_PHONE_SCALE}>
            {phone}
          </Text>
        )}
      </View>
      {user.isStaff && (
        <View>
          <Badge label="Staff" tone="tertiary" />
        </View>
      )}
      <Button
        label={displayName === null ? 'Add your name' : 'Edit name'}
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
