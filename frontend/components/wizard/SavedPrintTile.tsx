import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { FramedPrint } from '@/components/print/FramedPrint';
import { ActionSheet, type SheetAction } from '@/components/ui/modals/ActionSheet';
import { SelectableTile } from '@/components/ui/SelectableTile';
import { NO_SAVED_PRINT } from '@/domain/projects/projectPrints';
import { useProjectActions } from '@/hooks/projects/useProjects';
import type { Project } from '@/types/api';
import type { Size } from '@/types/size';

interface SavedPrintTileProps extends Size {
  project: Project;
  fileId: string;
}

/** The print that a catalog ceiling replaced, with its framing. */
export function SavedPrintTile({ project, fileId, ...size }: SavedPrintTileProps): ReactNode {
  const { editProject } = useProjectActions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const transform = project.savedPrintTransform;
  const actions: SheetAction[] = [
    {
      label: 'Use this print',
      icon: 'image-outline',
      onPress: () => editProject(project.id, { ceilingUploadId: fileId, printTransform: transform }),
    },
    {
      label: 'Remove',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => editProject(project.id, NO_SAVED_PRINT),
    },
  ];

  return (
    <>
      <SelectableTile
        {...size}
        label="Your print"
        hint="Use or remove"
        isSelected={false}
        onPress={() => setIsSheetVisible(true)}
      >
        <FramedPrint print={{ fileId, transform }} size={project} style={StyleSheet.absoluteFill} />
      </SelectableTile>
      <ActionSheet
        title="Your print"
        actions={actions}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
