import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { prepareImage } from '@/adapters/images/prepareImage';
import { useAccount } from '@/contexts/AccountContext';
import { useAdapters } from '@/contexts/AdaptersContext';
import { SURFACE_STEPS } from '@/domain/design/designLabels';
import { describeImageProblem } from '@/domain/images/imageMessages';
import { getImageProblem } from '@/domain/images/imageRules';
import {
  clearPrintPickProjectId,
  loadPrintPickProjectId,
  savePrintPickProjectId,
} from '@/services/printPickRecord';
import { createErrorLogger } from '@/utils/logger';
import { showToast } from '@/utils/showToast';

/** Records the project for `usePrintPickRecovery` while `isPicking`. A failed write only disables recovery. */
export function usePrintPickRecord(projectId: string, isPicking: boolean): void {
  const { user } = useAccount();

  useEffect(() => {
    if (!isPicking) {
      return;
    }
    savePrintPickProjectId(user.id, projectId).catch(createErrorLogger('Saving the print pick record'));
    return (): void =>
      void clearPrintPickProjectId(user.id).catch(createErrorLogger('Clearing the print pick record'));
  }, [user.id, projectId, isPicking]);
}

/**
 * Android can end the app's process while the camera is open. At the next start, this opens the photo on its
 * project's framing screen, above the ceiling step. With nothing to recover, it deletes earlier picks.
 * Mount it once, in the first signed-in screen.
 */
export function usePrintPickRecovery(): void {
  const navigation = useNavigation();
  const { images } = useAdapters();
  const { user } = useAccount();

  const recoverPick = useEffectEvent(async (): Promise<void> => {
    const projectId = await loadPrintPickProjectId(user.id);
    await clearPrintPickProjectId(user.id);
    const file = await images.getInterruptedPick();
    if (projectId === null || file === null) {
      images.deletePickedImages();
      return;
    }
    const image = await prepareImage(images, file, { source: 'camera', purpose: 'ceilingPrint' });
    navigation.navigate('Wizard', { projectId, step: SURFACE_STEPS.ceiling });
    navigation.navigate('PrintFraming', { projectId, image });
  });

  useEffect(() => {
    recoverPick().catch((error: unknown) => {
      const { title, message } = describeImageProblem(getImageProblem(error, 'camera'));
      showToast(`${title}. ${message}`, 'error');
    });
  }, []);
}
