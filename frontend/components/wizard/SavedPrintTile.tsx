import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FramedPrint } from '@/components/print/FramedPrint';
import { Dialog } from '@/components/ui/modals/Dialog';
import { RemoveButton } from '@/components/ui/RemoveButton';
import { SelectableTile } from '@/components/ui/SelectableTile';
import type { EditableProject } from '@/domain/projects/projectFields';
import { NO_SAVED_PRINT } from '@/domain/projects/projectPrints';
import { useProjectActions } from '@/hooks/projects/useProjects';
import { useDeferredAction } from '@/hooks/ui/useDeferredAction';
import type { Size } from '@/types/size';

interface SavedPrintTileProps extends Size {
  project: EditableProject;
  fileId: string;
}

/** The print that a catalog ceiling replaced. Selecting it restores its framing too. */
export function SavedPrintTile({ project, fileId, ...size }: SavedPrintTileProps): ReactNode {
  const { editProject } = useProjectActions();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const transform = project.savedPrintTransform;

  function confirmRemoval(): void {
    // The edit unmounts this tile, and with it the dialog.
    deferAction(() => editProject(project.id, NO_SAVED_PRINT));
    setIsDialogVisible(false);
  }

  return (
    <View>
      <SelectableTile
        {...size}
        label="Your print"
        isSelected={false}
        onPress={() => editProject(project.id, { ceilingUploadId: fileId, printTransform: transform })}
      >
        <FramedPrint print={{ fileId, transform }} size={project} style={StyleSheet.absoluteFill} />
      </SelectableTile>
      <RemoveButton label="Remove your print" onPress={() => setIsDialogVisible(true)} />
      <Dialog
        title="Remove your print?"
        message="To use it again, you'll need to upload and frame it again."
        confirmLabel="Remove"
        isDestructive
        isVisible={isDialogVisible}
        onConfirm={confirmRemoval}
        onClose={() => setIsDialogVisible(false)}
        onDismissed={runDeferredAction}
      />
    </View>
  );
}
