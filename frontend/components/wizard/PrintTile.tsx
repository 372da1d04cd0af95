import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FramedPrint } from '@/components/print/FramedPrint';
import { SelectableTile } from '@/components/ui/SelectableTile';
import type { EditableProject } from '@/domain/projects/projectFields';
import type { CeilingPrint } from '@/types/design';
import type { Size } from '@/types/size';

import { SavedPrintTile } from './SavedPrintTile';

interface PrintTileProps extends Size {
  project: EditableProject;
  print: CeilingPrint | null;
}

/** The print on the ceiling, or else the project's saved print. */
export function PrintTile({ project, print, ...size }: PrintTileProps): ReactNode {
  const navigation = useNavigation();

  if (!print) {
    return (
      project.savedPrintId && <SavedPrintTile {...size} project={project} fileId={project.savedPrintId} />
    );
  }
  return (
    <SelectableTile
      {...size}
      label="Your print"
      hint="Tap to reframe"
      isSelected
      onPress={() => navigation.navigate('PrintFraming', { projectId: project.id })}
    >
      <FramedPrint print={print} size={project} style={StyleSheet.absoluteFill} />
    </SelectableTile>
  );
}
