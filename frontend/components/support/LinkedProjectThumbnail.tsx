import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import { IconTile } from '@/components/ui/IconTile';
import { radii } from '@/config/theme';

/** Shows an icon unless a stored thumbnail loads. ProjectThumbnail would upload one, which only the owner may. */
export function LinkedProjectThumbnail({ fileId = null }: { fileId?: string | null }): ReactNode {
  return (
    <View>
      <IconTile icon="cube-outline" tone="neutral" size={36} />
      <StoredImage fileId={fileId} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({ image: { ...StyleSheet.absoluteFill, borderRadius: radii.small } });
