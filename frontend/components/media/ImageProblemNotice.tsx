import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { describeImageProblem } from '@/domain/images/imageMessages';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import type { ImageProblem } from '@/types/images';

/** These problems concern the phone's state rather than the file, and are shown as warnings. */
const WARNING_ICONS: Partial<Record<ImageProblem['code'], IconName>> = {
  offline: 'cloud-offline-outline',
  permissionDenied: 'lock-closed-outline',
};

export function ImageProblemNotice({ problem }: { problem: ImageProblem }): ReactNode {
  const { title, message } = describeImageProblem(problem);
  const warningIcon = WARNING_ICONS[problem.code];

  useAnnouncement(`${title}. ${message}`);

  return (
    <>
      <Banner
        tone={warningIcon ? 'warning' : 'error'}
        icon={warningIcon ?? 'alert-circle-outline'}
        title={`${title}.`}
        message={message}
      />
      {problem.code === 'permissionDenied' && (
        <Button
          label="Open Settings"
          icon="settings-outline"
          variant="tonal"
          onPress={() => void openSettings()}
        />
      )}
    </>
  );
}
