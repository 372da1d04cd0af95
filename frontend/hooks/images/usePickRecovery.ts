import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { prepareImage } from '@/adapters/images/prepareImage';
import { useAccount } from '@/contexts/AccountContext';
import { useAdapters } from '@/contexts/AdaptersContext';
import { SURFACE_STEPS } from '@/domain/design/designLabels';
import { describeImageProblem } from '@/domain/images/imageMessages';
import { getImageProblem } from '@/domain/images/imageRules';
import { useStableValue } from '@/hooks/ui/useStableValue';
import { clearPickTarget, loadPickTarget, type PickTarget, savePickTarget } from '@/services/pickRecord';
import { createErrorLogger, logError } from '@/utils/logger';
import { showToast } from '@/utils/showToast';

/** Records `target` for `usePickRecovery` while `isPicking`. A failed write only disables recovery. */
export function usePickRecord(target: PickTarget, isPicking: boolean): void {
  const { user } = useAccount();
  const stableTarget = useStableValue(target);

  useEffect(() => {
    if (!isPicking) {
      return;
    }
    savePickTarget(user.id, stableTarget).catch(createErrorLogger('Saving the pick record'));
    return (): void => void clearPickTarget(user.id).catch(createErrorLogger('Clearing the pick record'));
  }, [user.id, stableTarget, isPicking]);
}

/**
 * Android can end the app's process while the camera is open. At the next start, this opens the photo on the
 * screen that it was for, above its wizard step. With nothing to recover, it deletes earlier picks.
 * Mount it once, in the first signed-in screen.
 */
export function usePickRecovery(): void {
  const navigation = useNavigation();
  const { images } = useAdapters();
  const { user } = useAccount();

  const recoverPick = useEffectEvent(async (): Promise<void> => {
    const target = await loadPickTarget(user.id);
    await clearPickTarget(user.id);
    const file = await images.getInterruptedPick();
    if (!target || !file) {
      images.deletePickedImages();
      return;
    }
    const { projectId, surface } = target;
    const purpose = surface === 'ceiling' ? 'ceilingPrint' : 'materialPhoto';
    const image = await prepareImage(images, file, { source: 'camera', purpose });
    navigation.navigate('Wizard', { projectId, step: SURFACE_STEPS[surface] });
    if (surface === 'ceiling') {
      navigation.navigate('PrintFraming', { projectId, image });
    } else {
      navigation.navigate('OwnSample', { ...target, photo: image });
    }
  });

  useEffect(() => {
    recoverPick().catch((error: unknown) => {
      logError('Pick recovery', error);
      const { title, message } = describeImageProblem(getImageProblem(error, 'camera'));
      showToast(`${title}. ${message}`, 'error');
    });
  }, []);
}
