import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useIsWideWindow } from '@/components/ui/useIsWideWindow';
import { spacing } from '@/config/theme';
import { SURFACE_CHOICES } from '@/domain/catalog/catalogChoices';
import type { Surface } from '@/types/api';
import type { Choice } from '@/types/choice';

import { FinishList } from './lists/FinishList';
import { OptionList } from './lists/OptionList';
import { TemplateList } from './lists/TemplateList';

export type EntryKind = Surface | 'finish' | 'template';

const OTHER_KIND_CHOICES: Choice<EntryKind>[] = [
  { value: 'finish', label: 'Door finishes' },
  { value: 'template', label: 'Templates' },
];

export function NewEntryButton({ kind }: { kind: EntryKind }): ReactNode {
  const navigation = useNavigation();

  function openEditor(): void {
    if (kind === 'finish') {
      navigation.navigate('DoorFinish', {});
    } else if (kind === 'template') {
      navigation.navigate('NewTemplate', {});
    } else {
      navigation.navigate('CatalogOption', { surface: kind });
    }
  }

  return <IconButton icon="add" label={`New ${kind}`} variant="primary" onPress={openEditor} />;
}

function EntryList({ kind }: { kind: EntryKind }): ReactNode {
  if (kind === 'finish') {
    return <FinishList />;
  }
  return kind === 'template' ? <TemplateList /> : <OptionList key={kind} surface={kind} />;
}

interface CatalogPanelProps {
  kind: EntryKind;
  onKindChange: (kind: EntryKind) => void;
}

/** The staff's view of the catalog, retired entries included. It fills its parent and has the page margins. */
export function CatalogPanel({ kind, onKindChange }: CatalogPanelProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isWideWindow = useIsWideWindow();

  return (
    <View style={[layoutStyles.column, styles.panel]}>
      {/* Large text leaves no height for a second row. */}
      {isLargeText || isWideWindow ? (
        <ChipRow
          label="List"
          choices={[...SURFACE_CHOICES, ...OTHER_KIND_CHOICES]}
          value={kind}
          onChange={onKindChange}
        />
      ) : (
        <View>
          <ChipRow label="List" choices={SURFACE_CHOICES} value={kind} onChange={onKindChange} />
          <ChipRow label="Other lists" choices={OTHER_KIND_CHOICES} value={kind} onChange={onKindChange} />
        </View>
      )}
      <EntryList kind={kind} />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1, gap: spacing.sm } });
