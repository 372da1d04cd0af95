import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OverlayButton } from '@/components/ui/OverlayButton';
import { Spinner } from '@/components/ui/Spinner';
import { usePreferences } from '@/contexts/PreferencesContext';
import { formatDimensions } from '@/domain/cabin/lengths';
import { type ShareSubject, useSnapshotShare } from '@/hooks/documents/useSnapshotShare';
import type { CabinDesign } from '@/types/design';
import type { SnapshotView } from '@/types/graphics';

import { CaptionedPicture } from './CaptionedPicture';

interface SharePictureButtonProps {
  subject: ShareSubject;
  design: CabinDesign;
  /** Returns the view on the screen, or undefined before there is one. */
  getView: () => SnapshotView | undefined;
  isIconOnly: boolean;
}

export function SharePictureButton({
  subject,
  design,
  getView,
  isIconOnly,
}: SharePictureButtonProps): ReactNode {
  const { units } = usePreferences();
  const { shareSnapshot, isSharingSnapshot, captionRequest } = useSnapshotShare(subject);
  const { cabinWidthMm, cabinDepthMm, cabinHeightMm } = design.size;

  function shareView(): void {
    const view = getView();
    if (view) {
      shareSnapshot(design, view);
    }
  }

  return (
    <View>
      <OverlayButton
        label="Share this view"
        icon={isSharingSnapshot ? undefined : 'share-outline'}
        trailing={isSharingSnapshot && <Spinner color="onOverlay" />}
        isIconOnly={isIconOnly}
        onPress={shareView}
      />
      {captionRequest && (
        <CaptionedPicture
          {...captionRequest}
          title={subject.name}
          subtitle={formatDimensions([cabinWidthMm, cabinDepthMm, cabinHeightMm], units)}
        />
      )}
    </View>
  );
}
