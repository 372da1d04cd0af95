import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/config/theme';
import { useDeferredAction } from '@/hooks/ui/useDeferredAction';

import { AboutSheet } from './AboutSheet';
import { FactList } from './FactList';
import { RemoveMaterialDialog } from './RemoveMaterialDialog';
import { RenameMaterialDialog } from './RenameMaterialDialog';
import { ScaledSwatch } from './ScaledSwatch';
import type { MaterialModalProps } from './types';

const DESCRIPTION = 'Your own sample. Others see it only in a design that you send.';
const BUTTON_PROPS = { variant: 'outlined', isCompact: true } as const;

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
        <View style={styles.buttons}>
          <Button
            {...BUTTON_PROPS}
            label="Rename"
            icon="create-outline"
            onPress={() => openDialog('rename')}
            style={styles.button}
          />
          <Button
            {...BUTTON_PROPS}
            label="Remove"
            icon="trash-outline"
            onPress={() => openDialog('remove')}
            style={styles.button}
          />
        </View>
      </AboutSheet>
      <RenameMaterialDialog {...dialogProps} isVisible={visibleDialog === 'rename'} />
      <RemoveMaterialDialog {...dialogProps} isVisible={visibleDialog === 'remove'} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
