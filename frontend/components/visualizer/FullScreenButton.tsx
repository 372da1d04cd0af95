import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { OverlayButton } from '@/components/ui/OverlayButton';
import type { StackParamList } from '@/types/navigation';

export function FullScreenButton(params: StackParamList['Visualizer']): ReactNode {
  const navigation = useNavigation();

  return (
    <OverlayButton
      isIconOnly
      icon="expand-outline"
      label="View full screen"
      onPress={() => navigation.navigate('Visualizer', params)}
    />
  );
}
