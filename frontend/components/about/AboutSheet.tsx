import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { ModalProps } from '@/components/ui/modals/ModalLayer';
import { Sheet } from '@/components/ui/modals/Sheet';
import { Text } from '@/components/ui/Text';

interface AboutSheetProps extends ModalProps {
  name: string;
  description: string | null;
  picture: ReactNode;
}

export function AboutSheet({
  name,
  description,
  children,
  ...sheetProps
}: PropsWithChildren<AboutSheetProps>): ReactNode {
  return (
    <Sheet {...sheetProps} title={name} footer={<Button label="Done" onPress={sheetProps.onClose} />}>
      {description !== null && <Text color="onSurfaceVariant">{description}</Text>}
      {children}
    </Sheet>
  );
}
