import { FlashList } from '@shopify/flash-list';
import range from 'lodash/range';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CatalogErrorState } from '@/components/CatalogErrorState';
import { CatalogSwatch } from '@/components/media/CatalogSwatch';
import { Divider } from '@/components/ui/Divider';
import { ListGroup } from '@/components/ui/ListGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/config/theme';
import type { ManualRefresh } from '@/hooks/network/useManualRefresh';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { CatalogOption, DoorFinish } from '@/types/api';

const SKELETON_ROW_COUNT = 5;

export function EntryThumbnail({ entry }: { entry: CatalogOption | DoorFinish }): ReactNode {
  const styles = useStyles();
  return <CatalogSwatch entry={entry} style={styles.thumbnail} />;
}

function ListSkeleton(): ReactNode {
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label="Loading the catalogue" style={styles.content}>
      <ListGroup>
        {range(SKELETON_ROW_COUNT).map((index) => (
          <View key={index} style={styles.skeletonRow}>
            <Skeleton style={styles.thumbnail} />
            <Skeleton style={styles.skeletonText} />
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

interface CatalogListProps<Entry> extends ManualRefresh {
  /** Undefined until they have loaded. */
  entries: Entry[] | undefined;
  error: Error | null;
  renderRow: (entry: Entry, index: number) => ReactNode;
  emptyState: ReactElement;
}

/** A card of options, door finishes or templates, with its loading, error and empty states. */
export function CatalogList<Entry extends { id: string; name: string }>({
  entries,
  error,
  renderRow,
  emptyState,
  isRefreshing,
  refresh,
}: CatalogListProps<Entry>): ReactNode {
  const styles = useStyles();

  if (!entries) {
    return error ? <CatalogErrorState error={error} onRetry={refresh} /> : <ListSkeleton />;
  }
  return (
    <FlashList
      data={entries}
      // A door finish in an earlier version's cache has an empty id.
      keyExtractor={({ id, name }) => id || name}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.cell,
            index === 0 && styles.firstCell,
            index === entries.length - 1 && styles.lastCell,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item, index)}
        </View>
      )}
      ListEmptyComponent={emptyState}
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
