import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { useDeferredAction } from '@/hooks/ui/useDeferredAction';

import { AboutSheet } from './AboutSheet';
import { FactList } from './FactList';
import { RemoveMaterialDialog } from './RemoveMaterialDialog';
import { RenameMaterialDialog } from './RenameMaterialDialog';
import { ScaledSwatch } from './ScaledSwatch';
import type { MaterialModalProps } from './types';

const DESCRIPTION =
  'Your own sample, for any of your projects. Others see it only in a design that you send them.';

type DialogName = 'rename' | 'remove';

export function OwnMaterialSheet({ material, isVisible, onClose }: MaterialModalProps): ReactNode {
  const { deferAction, runDeferredAction } = useDeferredAction();
  const [visibleDialog, setVisibleDialog] = useState<DialogName>();
  const dialogProps = { material, onClose: (): void => setVisibleDialog(undefined) };

  function openDialog(name: DialogName): void {
    deferAction(() => setVisibleDialog(name));
    onClose();
  }

  return (
    <>
      <AboutSheet
        name={material.name}
        description={material.description ?? DESCRIPTION}
        picture={<ScaledSwatch source={material} />}
        isVisible={isVisible}
        onClose={onClose}
        onDismissed={runDeferredAction}
      >
        <FactList option={material} />
        <View>
          <ListRow title="Rename" icon="pencil-outline" onPress={() => openDialog('rename')} />
          <ListRow title="Remove" icon="trash-outline" isDestructive onPress={() => openDialog('remove')} />
        </View>
      </AboutSheet>
      <RenameMaterialDialog {...dialogProps} isVisible={visibleDialog === 'rename'} />
      <RemoveMaterialDialog {...dialogProps} isVisible={visibleDialog === 'remove'} />
    </>
  );
}
