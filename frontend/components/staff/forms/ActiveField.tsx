import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { FieldError } from '@/components/ui/FieldError';
import { Dialog } from '@/components/ui/modals/Dialog';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { describeTemplates } from '@/domain/catalog/templateRules';
import type { ProjectTemplate } from '@/types/api';

/** Retires the form's option or finish. It asks first if that hides `dependentTemplates`. */
export function ActiveField({ dependentTemplates }: { dependentTemplates: ProjectTemplate[] }): ReactNode {
  const { field, fieldState } = useController<{ active: boolean }>({ name: 'active' });
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRetirement(): void {
    field.onChange(false);
    setIsConfirming(false);
  }

  return (
    <View>
      <Divider />
      <SwitchRow
        title="Active"
        subtitle={
          field.value
            ? 'Designers can choose it.'
            : 'Retired. Projects that use it keep it, marked “Discontinued”.'
        }
        isOn={field.value}
        onChange={(isOn) =>
          isOn || dependentTemplates.length === 0 ? field.onChange(isOn) : setIsConfirming(true)
        }
      />
      <FieldError message={fieldState.error?.message} />
      <Dialog
        title="Retire it?"
        message={`When you save, designers will no longer see ${describeTemplates(dependentTemplates)}. You can undo this by making it active again.`}
        confirmLabel="Retire"
        isVisible={isConfirming}
        onConfirm={confirmRetirement}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
