import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ImagePickerSheet } from '@/components/media/ImagePickerSheet';
import { usePickRecord } from '@/hooks/images/usePickRecovery';

interface PrintPickerSheetProps {
  projectId: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Picks a ceiling print and opens the screen that frames, uploads and applies it. */
export function PrintPickerSheet({ projectId, isVisible, onClose }: PrintPickerSheetProps): ReactNode {
  const navigation = useNavigation();
  usePickRecord({ projectId, surface: 'ceiling' }, isVisible);

  return (
    <ImagePickerSheet
      purpose="ceilingPrint"
      isVisible={isVisible}
      onClose={onClose}
      onPicked={(image) => navigation.navigate('PrintFraming', { projectId, image })}
    />
  );
}
