import type { PropsWithChildren, ReactNode } from 'react';

import { layoutStyles } from '@/components/ui/layoutStyles';
import type { CabinDesign, CameraPreset } from '@/types/design';

import { CabinView } from './CabinView';
import { PreviewFormLayout } from './PreviewFormLayout';

interface CabinFormLayoutProps {
  design: CabinDesign | undefined;
  preset: CameraPreset;
  previewOverlay?: ReactNode;
  footer: ReactNode;
}

/** A form below a live view of the cabin. */
export function CabinFormLayout({
  design,
  preset,
  ...props
}: PropsWithChildren<CabinFormLayoutProps>): ReactNode {
  const preview = design && (
    <CabinView design={design} preset={preset} isInteractive style={layoutStyles.fill} />
  );
  return <PreviewFormLayout preview={preview} {...props} />;
}
