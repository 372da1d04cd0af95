import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useDiscardGuard } from '@/components/ui/modals/useDiscardGuard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/config/theme';
import { computePrintPanel } from '@/domain/cabinLayout/ceiling';
import { rotatePrint } from '@/domain/images/printFraming';
import { useImageUpload } from '@/hooks/images/useImageUpload';
import { usePrintFraming } from '@/hooks/images/usePrintFraming';
import { useProjectActions } from '@/hooks/projects/useProjects';
import type { Project } from '@/types/api';
import type { CeilingPrint, LocalImage } from '@/types/design';
import type { PreparedImage } from '@/types/images';

import { FramingCaption } from './FramingCaption';
import { FramingControls } from './FramingControls';
import { FramingStage } from './FramingStage';
import { PrintFooter } from './PrintFooter';

// The window's width limits the frame, so a taller stage would only add masked area.
const MAX_STAGE_HEIGHT_PER_WINDOW_WIDTH = 1.2;

type PrintEditorProps = { project: Project } & (
  { image: PreparedImage; currentPrint?: undefined } | { image: LocalImage; currentPrint: CeilingPrint }
);

/** Frames `image` and applies it to the project, after uploading it unless it is the current print. */
export function PrintEditor({ project, image, currentPrint }: PrintEditorProps): ReactNode {
  const { width: windowWidth } = useWindowDimensions();
  const { editProject } = useProjectActions();
  const framing = usePrintFraming(image, computePrintPanel(project), currentPrint?.transform ?? null);
  const { discardDialog, leaveScreen } = useDiscardGuard(!currentPrint || framing.isChanged);

  function applyPrint(fileId: string): void {
    editProject(project.id, { ceilingUploadId: fileId, printTransform: framing.liveTransform.get() });
    leaveScreen();
  }

  const upload = useImageUpload({
    purpose: 'ceilingPrint',
    projectId: project.id,
    onUploaded: (file) => applyPrint(file.id),
  });

  return (
    <Screen>
      <ScreenHeader
        title="Ceiling print"
        exit="close"
        action={
          <IconButton
            icon="refresh"
            label="Rotate a quarter turn"
            onPress={() => framing.setTransform(rotatePrint(framing.transform))}
          />
        }
      />
      <ScrollView bounces={false} contentContainerStyle={[layoutStyles.scrollContent, styles.content]}>
        <View style={[styles.stage, { maxHeight: windowWidth * MAX_STAGE_HEIGHT_PER_WINDOW_WIDTH }]}>
          <FramingStage framing={framing} />
        </View>
        <FramingControls framing={framing} />
        <FramingCaption framing={framing} />
      </ScrollView>
      <PrintFooter
        newImage={currentPrint ? undefined : image}
        upload={upload}
        onUse={() => (currentPrint ? applyPrint(currentPrint.fileId) : upload.startUpload(image))}
        onCancel={() => leaveScreen()}
      />
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  stage: { flexGrow: 1, minHeight: 200 },
});
