import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCatalog } from '@/hooks/catalog/useCatalog';

import { CatalogList, EntryThumbnail } from './CatalogList';

export function FinishList(): ReactNode {
  const navigation = useNavigation();
  const { catalog, ...queryState } = useCatalog();

  function describeUsage(finishName: string): string {
    const doorCount = catalog?.options.filter(({ finishes }) => finishes.includes(finishName)).length;
    return `On ${doorCount || 'no'} ${doorCount === 1 ? 'door' : 'doors'}`;
  }

  return (
    <CatalogList
      {...queryState}
      entries={catalog?.doorFinishes}
      renderRow={(finish) => (
        <ListRow
          title={finish.name}
          subtitle={describeUsage(finish.name)}
          leading={<EntryThumbnail entry={finish} />}
          badge={!finish.active && <Badge label="Retired" tone="neutral" />}
          hasChevron
          onPress={() => navigation.navigate('DoorFinish', { finishName: finish.name })}
        />
      )}
      emptyState={
        <StateMessage
          icon="color-palette-outline"
          title="No door finishes yet"
          message="A finish gives doors and trim their colour."
          action={{ label: 'Add a finish', onPress: () => navigation.navigate('DoorFinish', {}) }}
        />
      }
    />
  );
}
