import type { ReactNode } from 'react';

import { EditorPlaceholder } from '@/components/staff/forms/EditorPlaceholder';
import { OptionEditor } from '@/components/staff/forms/OptionEditor';
import { Screen } from '@/components/ui/Screen';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import type { ScreenProps } from '@/types/navigation';

export function CatalogOptionScreen({ route }: ScreenProps<'CatalogOption'>): ReactNode {
  const { surface, optionId, isCopy = false, createdFinishName } = route.params;
  const { catalog, error, refresh } = useCatalog();
  const isNew = isCopy || optionId === undefined;
  const title = `${isNew ? 'New' : 'Edit'} ${surface}`;

  if (!catalog) {
    return <EditorPlaceholder title={title} error={error} onRetry={refresh} />;
  }
  return (
    <Screen>
      <OptionEditor
        title={title}
        catalog={catalog}
        surface={surface}
        option={catalog.options.find(({ id }) => id === optionId)}
        isNew={isNew}
        createdFinishName={createdFinishName}
      />
    </Screen>
  );
}
