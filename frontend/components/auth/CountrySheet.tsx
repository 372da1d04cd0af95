import type { CountryCode } from 'libphonenumber-js';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import type { ModalProps } from '@/components/ui/modals/ModalLayer';
import { SearchSheet } from '@/components/ui/modals/SearchSheet';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { searchCountries } from '@/domain/account/countries';

interface CountrySheetProps extends ModalProps {
  selectedCode: CountryCode;
  onSelect: (code: CountryCode) => void;
}

export function CountrySheet({ selectedCode, onSelect, ...modalProps }: CountrySheetProps): ReactNode {
  return (
    <SearchSheet
      {...modalProps}
      title="Country"
      searchLabel="Search countries"
      findItems={(query) => searchCountries(query, selectedCode)}
      renderItem={(country) => (
        <ListRow
          leading={
            <Text aria-hidden variant="title">
              {country.flag}
            </Text>
          }
          title={country.name}
          value={country.callingCode}
          isSelected={country.code === selectedCode}
          onPress={() => onSelect(country.code)}
        />
      )}
      noResults={
        <StateMessage
          icon="search-outline"
          title="No countries found"
          message="Search by name or by calling code, such as +44."
        />
      }
    />
  );
}
