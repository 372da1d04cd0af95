import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { ImageViewer } from './ImageViewer';

export function MessageImages({ fileIds }: { fileIds: string[] }): ReactNode {
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState(0);
  const [isViewerVisible, setIsViewerVisible] = useState(false);

  function openViewer(index: number): void {
    setViewedIndex(index);
    setIsViewerVisible(true);
  }

  return (
    <View style={styles.row}>
      {fileIds.map((fileId, index) => (
        <Touchable
          key={fileId}
          aria-label={`View image ${index + 1} of ${fileIds.length}`}
          onPress={() => openViewer(index)}
          style={styles.tile}
        >
          <Icon name="image-outline" size={24} color="onSurfaceMuted" />
          <StoredImage fileId={fileId} style={StyleSheet.absoluteFill} />
        </Touchable>
      ))}
      <ImageViewer
        fileIds={fileIds}
        index={viewedIndex}
        onIndexChange={setViewedIndex}
        isVisible={isViewerVisible}
        onClose={() => setIsViewerVisible(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.divider,
  },
}));
