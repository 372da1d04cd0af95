import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/config/theme';

import type { ModalProps } from './ModalLayer';
import { Sheet } from './Sheet';
import { useSheetBottomPadding } from './useSheetBottomPadding';

interface SearchResultsProps<Item> {
  searchLabel: string;
  findItems: (query: string) => Item[];
  renderItem: (item: Item) => ReactElement;
  noResults: ReactElement;
}

// A component of its own, so that the search runs only while the sheet is open and starts empty each time.
function SearchResults<Item>({
  searchLabel,
  findItems,
  renderItem,
  noResults,
}: SearchResultsProps<Item>): ReactNode {
  const [query, setQuery] = useState('');
  const paddingBottom = useSheetBottomPadding();

  return (
    <>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        // Each query starts at the top of its results.
        key={query}
        data={findItems(query)}
        renderItem={({ item }) => renderItem(item)}
        ListEmptyComponent={noResults}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom }]}
      />
    </>
  );
}

/** A sheet for choosing from a list that is too long for a ChoiceSheet. */
export function SearchSheet<Item>({
  title,
  isVisible,
  onClose,
  onDismissed,
  ...resultsProps
}: SearchResultsProps<Item> & ModalProps & { title: string }): ReactNode {
  return (
    <Sheet title={title} isVisible={isVisible} onClose={onClose} onDismissed={onDismissed} isFullHeight>
      <SearchResults {...resultsProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.xl },
});
