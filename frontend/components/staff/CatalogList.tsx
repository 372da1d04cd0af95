import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CatalogErrorState } from '@/components/CatalogErrorState';
import { StoredImage } from '@/components/media/StoredImage';
import { Badge } from '@/components/ui/Badge';
import { Divider } from '@/components/ui/Divider';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { radii, spacing } from '@/config/theme';
import { listSurfaceOptions } from '@/domain/catalog/catalogChoices';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { CatalogOption, Surface } from '@/types/api';

const SKELETON_ROW_COUNT = 5;

function OptionRow({ option }: { option: CatalogOption }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <ListRow
      title={option.name}
      subtitle={`${option.code} · ${option.category}`}
      leading={
        <StoredImage
          fileId={option.thumbnailFileId}
          placeholderColor={option.baseColor}
          style={styles.thumbnail}
        />
      }
      badge={!option.active && <Badge label="Retired" tone="neutral" />}
      hasChevron
      onPress={() => navigation.navigate('CatalogOption', { surface: option.surface, optionId: option.id })}
    />
  );
}

function ListSkeleton(): ReactNode {
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label="Loading the catalogue" style={styles.content}>
      <ListGroup>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.skeletonRow}>
            <Skeleton style={styles.thumbnail} />
            <Skeleton style={styles.skeletonText} />
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

export function CatalogList({ surface }: { surface: Surface }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { catalog, error, isRefreshing, refresh } = useCatalog();

  if (!catalog) {
    return error ? <CatalogErrorState error={error} onRetry={refresh} /> : <ListSkeleton />;
  }
  const options = listSurfaceOptions(catalog, surface);

  return (
    <FlashList
      data={options}
      keyExtractor={(option) => option.id}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.cell,
            index === 0 && styles.firstCell,
            index === options.length - 1 && styles.lastCell,
          ]}
        >
          {index > 0 && <Divider />}
          <OptionRow option={item} />
        </View>
      )}
      ListEmptyComponent={
        <StateMessage
          icon="layers-outline"
          title={`No ${surface}s yet`}
          message={`Designers need at least one ${surface} to finish a cabin.`}
          action={{
            label: `Add a ${surface}`,
            onPress: () => navigation.navigate('CatalogOption', { surface }),
          }}
        />
      }
      // Anchoring would hide an option whose new order moves it to the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refresh}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  cell: { paddingHorizontal: spacing.md, backgroundColor: colors.surface },
  // The padding replaces the divider. FlashList ignores a height difference of one pixel, which leaves gaps.
  firstCell: { paddingTop: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  thumbnail: { width: 52, height: 52, borderRadius: 12 },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  skeletonText: { width: '55%', height: 16 },
}));
