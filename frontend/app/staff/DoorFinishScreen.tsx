import type { ReactNode } from 'react';

import { EditorPlaceholder } from '@/components/staff/forms/EditorPlaceholder';
import { FinishEditor } from '@/components/staff/forms/FinishEditor';
import { Screen } from '@/components/ui/Screen';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import type { ScreenProps } from '@/types/navigation';

export function DoorFinishScreen({ route }: ScreenProps<'DoorFinish'>): ReactNode {
  const { finishName, isForDoor = false } = route.params;
  const { catalog, error, refresh } = useCatalog();
  const title = finishName ?? 'New door finish';

  if (!catalog) {
    return <EditorPlaceholder title={title} error={error} onRetry={refresh} />;
  }
  return (
    <Screen>
      <FinishEditor
        title={title}
        catalog={catalog}
        finish={catalog.doorFinishes.find(({ name }) => name === finishName)}
        isForDoor={isForDoor}
      />
    </Screen>
  );
}
