import type { ReactNode } from 'react';

import { ListRow } from './ListRow';
import { SwitchTrack } from './SwitchTrack';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <Touchable role="switch" aria-label={title} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListRow title={title} subtitle={subtitle} trailing={<SwitchTrack isOn={isOn} />} />
    </Touchable>
  );
}
