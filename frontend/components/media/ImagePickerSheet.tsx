import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/modals/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { describeImageRequirements } from '@/domain/images/imageMessages';
import { useImagePicker } from '@/hooks/images/useImagePicker';
import { useDeferredAction } from '@/hooks/ui/useDeferredAction';
import type { ImagePurpose, ImageSource, PreparedImage } from '@/types/images';

import { ImageProblemNotice } from './ImageProblemNotice';

const TITLES: Record<ImagePurpose, string> = {
  ceilingPrint: 'Upload print',
  companyLogo: 'Upload logo',
  ticketAttachment: 'Add an image',
  catalogTexture: 'Upload texture',
  materialPhoto: 'Photo of your sample',
};

interface ImagePickerSheetProps {
  isVisible: boolean;
  purpose: ImagePurpose;
  onClose: () => void;
  /** Called after the sheet has been dismissed. */
  onPicked: (image: PreparedImage) => void;
}

/** Stays open beneath the system picker, so that a refused file is explained where another can be chosen. */
export function ImagePickerSheet({
  isVisible,
  purpose,
  onClose,
  onPicked,
}: ImagePickerSheetProps): ReactNode {
  const { pickImage, resetPicker, activeSource, problem } = useImagePicker(purpose);
  const { deferAction, runDeferredAction } = useDeferredAction();

  function chooseSource(source: ImageSource): void {
    pickImage(source, (image) => {
      deferAction(() => onPicked(image));
      onClose();
    });
  }

  function cancelPick(): void {
    resetPicker();
    onClose();
  }

  const renderSpinner = (source: ImageSource): ReactNode =>
    activeSource === source && <Spinner label="Preparing image" />;

  return (
    <Sheet title={TITLES[purpose]} isVisible={isVisible} onClose={cancelPick} onDismissed={runDeferredAction}>
      {problem && <ImageProblemNotice problem={problem} />}
      <View>
        <ListRow
          title="Choose from gallery"
          subtitle={describeImageRequirements(purpose)}
          icon="images-outline"
          trailing={renderSpinner('gallery')}
          onPress={() => chooseSource('gallery')}
        />
        <ListRow
          title="Take a photo"
          icon="camera-outline"
          trailing={renderSpinner('camera')}
          onPress={() => chooseSource('camera')}
        />
      </View>
    </Sheet>
  );
}
