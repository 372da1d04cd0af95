import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CabinPlaceholder } from '@/components/cabin/CabinPlaceholder';
import { CabinView } from '@/components/cabin/CabinView';
import { usePreviewHeaderHeight } from '@/components/cabin/PreviewScreen';
import { SharePictureButton } from '@/components/cabin/SharePictureButton';
import { PrintPickerSheet } from '@/components/print/PrintPickerSheet';
import { OverlayButton } from '@/components/ui/OverlayButton';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import { sizes, spacing } from '@/config/theme';
import type { ShareSubject } from '@/hooks/documents/useSnapshotShare';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { CabinDesign, CameraPreset, ScaleFigure } from '@/types/design';
import type { SnapshotView } from '@/types/graphics';

import { FigurePicker } from './FigurePicker';
import { PartCallout } from './PartCallout';
import { PartSheet } from './PartSheet';
import { SceneTools, UPLOAD_BUTTON_PROPS } from './SceneTools';
import { usePartEditor } from './usePartEditor';
import { useVisualizerView } from './useVisualizerView';
import { ViewBar } from './ViewBar';
import { ViewHint } from './ViewHint';
import { VisualizerHeader } from './VisualizerHeader';

const VIEW_BAR_INSET_POINTS = sizes.touchTarget + 2 * spacing.lg;

interface VisualizerProps {
  /** Its name is the title. */
  subject: ShareSubject;
  /** undefined while the catalog loads. */
  design: CabinDesign | undefined;
  initialPreset: CameraPreset;
  lightsOn: boolean;
  onLightsChange: (lightsOn: boolean) => void;
  /** The project that takes changes and an uploaded print. Without it, the design is read-only. */
  projectId?: string;
}

export function Visualizer({
  subject,
  design,
  initialPreset,
  lightsOn,
  onLightsChange,
  projectId,
}: VisualizerProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const headerHeight = usePreviewHeaderHeight();
  const isNarrow = useIsNarrowWindow();
  const { cabinRef, camera, isDoorOpen, selection, ...view } = useVisualizerView(design, initialPreset);
  const changePart = usePartEditor(projectId, view.clearSelection);
  const [figure, setFigure] = useState<ScaleFigure>();
  const [hasRenderer, setHasRenderer] = useState(true);
  const [openSheet, setOpenSheet] = useState<'parts' | 'print' | null>(null);
  const isEditable = projectId !== undefined;
  const closeSheet = (): void => setOpenSheet(null);
  // The other presets fill the view; Corner shows the whole cabin, which the controls must not cover.
  const cornerFraming = {
    zoom: 1,
    topInsetFraction: headerHeight / height,
    bottomInsetFraction: (bottom + VIEW_BAR_INSET_POINTS) / height,
  };

  function pickPrint(): void {
    setOpenSheet('print');
    view.moveCamera('ceilingUp');
  }

  function getSharedView(): SnapshotView | undefined {
    const viewpoint = cabinRef.current?.getViewpoint();
    return (
      viewpoint && {
        ...viewpoint.state.size,
        pose: viewpoint.pose,
        preset: camera.preset,
        isDoorOpen,
        figure,
      }
    );
  }

  return (
    <View role="main" style={[styles.screen, { paddingBottom: bottom + spacing.lg }]}>
      {design ? (
        <CabinView
          {...camera}
          ref={cabinRef}
          design={design}
          framing={camera.preset === 'corner' ? cornerFraming : undefined}
          isDoorOpen={isDoorOpen}
          figure={figure}
          isInteractive
          onTap={view.selectPart}
          onMoveStart={view.clearSelection}
          fallbackTopInset={headerHeight}
          onUnavailable={() => setHasRenderer(false)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <CabinPlaceholder />
      )}
      {selection && <PartCallout {...selection} onChange={changePart} />}
      <VisualizerHeader
        title={subject.name}
        action={
          hasRenderer &&
          design && (
            <SharePictureButton
              subject={subject}
              design={design}
              getView={getSharedView}
              isIconOnly={isNarrow}
            />
          )
        }
      />
      {hasRenderer && design && (figure || !view.hasUsedGesture) && (
        <ViewHint design={design} figure={figure} />
      )}
      <View style={styles.tools}>
        {hasRenderer ? (
          <SceneTools
            lightsOn={lightsOn}
            onLightsChange={onLightsChange}
            isDoorOpen={isDoorOpen}
            onToggleDoors={view.toggleDoors}
            onReset={() => view.moveCamera(camera.preset)}
            onListParts={() => setOpenSheet('parts')}
            onUploadPrint={isEditable ? pickPrint : undefined}
          />
        ) : (
          isEditable && <OverlayButton {...UPLOAD_BUTTON_PROPS} onPress={pickPrint} />
        )}
      </View>
      {hasRenderer && (
        <ViewBar
          preset={camera.preset}
          onSelect={view.moveCamera}
          figurePicker={<FigurePicker value={figure} onChange={setFigure} />}
        />
      )}
      {design && (
        <PartSheet
          design={design}
          isVisible={openSheet === 'parts'}
          onClose={closeSheet}
          onChange={changePart}
        />
      )}
      {isEditable && (
        <PrintPickerSheet projectId={projectId} isVisible={openSheet === 'print'} onClose={closeSheet} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.sceneBackground },
  tools: { marginTop: 'auto', alignSelf: 'flex-end', marginEnd: spacing.lg, marginBottom: spacing.sm },
}));
