import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { Icon } from './Icon';
import { Spinner } from './Spinner';

/** The check mark in the corner of a selected tile or card. */
export function SelectionMarker({ isLoading = false }: { isLoading?: boolean }): ReactNode {
  return (
    <View style={useStyles().marker}>
      {isLoading ? <Spinner color="onPrimary" /> : <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
