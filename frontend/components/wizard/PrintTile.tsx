import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FramedPrint } from '@/components/print/FramedPrint';
import { SelectableTile } from '@/components/ui/SelectableTile';
import type { Project } from '@/types/api';
import type { CeilingPrint } from '@/types/design';
import type { Size } from '@/types/size';

interface PrintTileProps extends Size {
  project: Project;
  print: CeilingPrint;
}

export function PrintTile({ project, print, ...size }: PrintTileProps): ReactNode {
  const navigation = useNavigation();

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
