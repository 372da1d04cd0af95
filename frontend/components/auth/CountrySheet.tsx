import { FlashList } from '@shopify/flash-list';
import type { CountryCode } from 'libphonenumber-js';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import type { ModalProps } from '@/components/ui/ModalLayer';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/config/theme';
import { searchCountries } from '@/domain/countries';

interface CountryListProps {
  selectedCode: CountryCode;
  onSelect: (code: CountryCode) => void;
}

function CountryList({ selectedCode, onSelect }: CountryListProps): ReactNode {
  const [query, setQuery] = useState('');

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search countries" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        // Each query starts at the top of its results.
        key={query}
        data={searchCountries(query, selectedCode)}
        keyExtractor={(country) => country.code}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: country }) => (
          <ListRow
            leading={
              <Text aria-hidden variant="title">
                {country.flag}
              </Text>
            }
            title={country.name}
            trailing={<Text color="onSurfaceMuted">{country.callingCode}</Text>}
            isSelected={country.code === selectedCode}
            onPress={() => onSelect(country.code)}
          />
        )}
        ListEmptyComponent={
          <StateMessage
            title="No countries found"
            message="Search by name or by calling code, such as +44."
          />
        }
      />
    </>
  );
}

export function CountrySheet({
  selectedCode,
  onSelect,
  ...modalProps
}: CountryListProps & ModalProps): ReactNode {
  return (
    <Sheet {...modalProps} title="Country" isFullHeight>
      <CountryList selectedCode={selectedCode} onSelect={onSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.xl },
});
