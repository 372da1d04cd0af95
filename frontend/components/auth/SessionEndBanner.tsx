import type { ComponentProps, ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useSession } from '@/contexts/SessionContext';
import type { SessionEndReason } from '@/session/sessionManager';

const BANNERS: Partial<Record<SessionEndReason, ComponentProps<typeof Banner>>> = {
  expiry: {
    tone: 'primary',
    icon: 'time-outline',
    title: 'Your session has expired.',
    message: 'Sign in again. Your changes are safe on this phone.',
  },
  accountDeletion: {
    tone: 'warning',
    icon: 'trash-outline',
    title: 'Your account was deleted.',
    message: 'Its projects and messages have been removed from this phone.',
  },
};

/** Says why the user has to sign in again. */
export function SessionEndBanner(): ReactNode {
  const { session } = useSession();
  const banner = session.status === 'signedOut' && session.endReason && BANNERS[session.endReason];
  return banner ? <Banner {...banner} /> : null;
}
