import xor from 'lodash/xor';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import { Badge } from '@/components/ui/Badge';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/config/theme';
import type { OptionInput } from '@/domain/catalog/catalogForms';
import type { DoorFinish } from '@/types/api';

import { DoorFinishSheet } from './DoorFinishSheet';

interface FinishRowProps {
  finish: DoorFinish;
  /** The finish's position in the door's list, or -1 when the door does not offer it. */
  selectionIndex: number;
  onPress: () => void;
}

function FinishRow({ finish, selectionIndex, onPress }: FinishRowProps): ReactNode {
  const isChecked = selectionIndex >= 0;

  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress}>
      <ListRow
        title={finish.name}
        leading={
          <StoredImage
            fileId={finish.thumbnailFileId}
            placeholderColor={finish.baseColor}
            style={styles.swatch}
          />
        }
        badge={selectionIndex === 0 && <Badge label="Default" tone="primary" />}
        trailing={
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={24}
            color={isChecked ? 'primary' : 'onSurfaceMuted'}
          />
        }
      />
    </Touchable>
  );
}

interface FinishesFieldProps {
  catalogFinishes: DoorFinish[];
  onToggled: (finishName: string) => void;
}

/** The finishes that a door offers, in the order in which they were checked. The first is its default. */
export function FinishesField({ catalogFinishes, onToggled }: FinishesFieldProps): ReactNode {
  const { field, fieldState } = useController<OptionInput, 'finishes'>({ name: 'finishes' });
  const [isCreating, setIsCreating] = useState(false);

  function toggleFinish(finishName: string): void {
    field.onChange(xor(field.value, [finishName]));
    onToggled(finishName);
  }

  return (
    <View role="group" aria-label="Finishes">
      <FieldError message={fieldState.error?.message} />
      {catalogFinishes.map((finish) => (
        <FinishRow
          key={finish.name}
          finish={finish}
          selectionIndex={field.value.indexOf(finish.name)}
          onPress={() => toggleFinish(finish.name)}
        />
      ))}
      <ListRow title="New finish" icon="add" hasChevron onPress={() => setIsCreating(true)} />
      <DoorFinishSheet isVisible={isCreating} onClose={() => setIsCreating(false)} onCreated={toggleFinish} />
    </View>
  );
}

const styles = StyleSheet.create({ swatch: { width: 36, height: 36, borderRadius: radii.full } });
