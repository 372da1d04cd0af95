import { useNavigation } from '@react-navigation/native';
import xor from 'lodash/xor';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { CatalogSwatch } from '@/components/media/CatalogSwatch';
import { Badge } from '@/components/ui/Badge';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/config/theme';
import type { OptionInput } from '@/domain/catalog/optionForm';
import { describeTemplates } from '@/domain/catalog/templateRules';
import type { DoorFinish, ProjectTemplate } from '@/types/api';

import { FormSection } from './FormSection';

interface FinishRowProps {
  finish: DoorFinish;
  /** The finish's position in the door's list, or -1 when the door does not offer it. */
  selectionIndex: number;
  /** The templates that have this door in this finish. */
  dependentTemplates: ProjectTemplate[];
  onPress: () => void;
}

function FinishRow({ finish, selectionIndex, dependentTemplates, onPress }: FinishRowProps): ReactNode {
  const isChecked = selectionIndex >= 0;

  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress}>
      <ListRow
        title={finish.name}
        subtitle={
          isChecked || dependentTemplates.length === 0
            ? undefined
            : `Removing it hides ${describeTemplates(dependentTemplates)}.`
        }
        leading={<CatalogSwatch entry={finish} style={styles.swatch} />}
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
  doorTemplates: ProjectTemplate[];
  /** A finish that was created from here. It is checked when it arrives. */
  createdFinishName: string | undefined;
  onToggled: (finishName: string) => void;
}

/** The finishes that a door offers, in the order in which they were checked. The first is its default. */
export function FinishesField({
  catalogFinishes,
  doorTemplates,
  createdFinishName,
  onToggled,
}: FinishesFieldProps): ReactNode {
  const navigation = useNavigation();
  const { field, fieldState } = useController<OptionInput, 'finishes'>({ name: 'finishes' });
  // A finish that is retired while it is checked stays, so that it can be unchecked.
  const finishes = catalogFinishes.filter(({ active, name }) => active || field.value.includes(name));

  function toggleFinish(finishName: string): void {
    field.onChange(xor(field.value, [finishName]));
    onToggled(finishName);
  }

  const checkCreatedFinish = useEffectEvent(() => {
    if (createdFinishName && !field.value.includes(createdFinishName)) {
      toggleFinish(createdFinishName);
    }
  });
  useEffect(() => checkCreatedFinish(), [createdFinishName]);

  return (
    <FormSection title="Finishes">
      <View role="group" aria-label="Finishes">
        <FieldError message={fieldState.error?.message} />
        {finishes.map((finish) => (
          <FinishRow
            key={finish.name}
            finish={finish}
            selectionIndex={field.value.indexOf(finish.name)}
            dependentTemplates={doorTemplates.filter(({ design }) => design.doorFinish === finish.name)}
            onPress={() => toggleFinish(finish.name)}
          />
        ))}
        <ListRow
          title="New finish"
          icon="add"
          hasChevron
          onPress={() => navigation.navigate('DoorFinish', { isForDoor: true })}
        />
      </View>
    </FormSection>
  );
}

const styles = StyleSheet.create({ swatch: { width: 36, height: 36, borderRadius: radii.full } });
