import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import type { FieldProps } from '@/components/ui/Field';

export interface LengthFieldProps extends FieldProps {
  /** Text that `parseLength` reads. `formatLengthInput` gives the initial text. */
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}
