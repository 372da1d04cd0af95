import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { InlineIcon } from '@/components/ui/InlineIcon';
import { Text } from '@/components/ui/Text';
import { type ColorName, MAX_HEADER_FONT_SCALE, spacing } from '@/config/theme';
import type { SyncStatus } from '@/hooks/projects/useSyncStatus';

const APPEARANCES: Record<SyncStatus, { label: string; icon: IconName; color: ColorName }> = {
  saved: { label: 'Saved', icon: 'cloud-done-outline', color: 'onSurfaceMuted' },
  saving: { label: 'Saving…', icon: 'cloud-upload-outline', color: 'onSurfaceMuted' },
  savedLocally: { label: 'Saved on this phone', icon: 'cloud-offline-outline', color: 'warning' },
  rejected: { label: 'Not synchronised', icon: 'alert-circle-outline', color: 'error' },
};

export function SyncStatusLabel({ status }: { status: SyncStatus }): ReactNode {
  const { label, icon, color } = APPEARANCES[status];

  return (
    <View style={styles.row}>
      <InlineIcon name={icon} size={15} color={color} />
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
