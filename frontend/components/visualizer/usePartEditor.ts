import { useNavigation } from '@react-navigation/native';

import type { PartChoice } from '@/domain/quotation/partChoices';

/** Returns a function that opens a part's choices above the current screen, or undefined without a project. */
export function usePartEditor(
  projectId: string | undefined,
  onOpen: () => void,
): ((choice: PartChoice) => void) | undefined {
  const navigation = useNavigation();
  if (projectId === undefined) {
    return undefined;
  }

  return (choice) => {
    onOpen();
    if ('step' in choice) {
      navigation.navigate('Wizard', {
        projectId,
        step: choice.step,
        walls: choice.walls,
        isSingleStep: true,
      });
    } else {
      navigation.navigate('CabinDetails', { projectId, fitting: choice.part });
    }
  };
}
