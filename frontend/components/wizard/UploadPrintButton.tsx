import { type ReactNode, useState } from 'react';

import { PrintPickerSheet } from '@/components/print/PrintPickerSheet';
import { OverlayButton } from '@/components/ui/OverlayButton';

interface UploadPrintButtonProps {
  projectId: string;
  isIconOnly: boolean;
}

export function UploadPrintButton({ projectId, isIconOnly }: UploadPrintButtonProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <OverlayButton
        label="Upload print"
        isIconOnly={isIconOnly}
        icon="cloud-upload-outline"
        onPress={() => setIsPicking(true)}
      />
      <PrintPickerSheet projectId={projectId} isVisible={isPicking} onClose={() => setIsPicking(false)} />
    </>
  );
}
