import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { Adjustment } from '@/domain/cabinLayout/types';

export function AdjustmentList({ adjustments }: { adjustments: Adjustment[] }): ReactNode {
  return adjustments.map(({ message }) => (
    <Banner key={message} tone="primary" icon="information-circle-outline" message={message} />
  ));
}
