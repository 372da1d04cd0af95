import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CatalogPanel, type EntryKind, NewEntryButton } from '@/components/staff/CatalogPanel';
import { TicketQueue } from '@/components/staff/TicketQueue';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { NoConnectionBanner } from '@/components/ui/NoConnectionBanner';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { spacing } from '@/config/theme';
import type { TicketFilter } from '@/domain/tickets/tickets';
import type { Choice } from '@/types/choice';

type Section = 'tickets' | 'catalog';

const SECTION_CHOICES: Choice<Section>[] = [
  { value: 'tickets', label: 'Tickets' },
  { value: 'catalog', label: 'Catalogue' },
];

export function StaffScreen(): ReactNode {
  const [section, setSection] = useState<Section>('tickets');
  const [ticketFilter, setTicketFilter] = useState<TicketFilter>({});
  const [entryKind, setEntryKind] = useState<EntryKind>('door');
  const isCatalog = section === 'catalog';

  return (
    <Screen>
      <TabHeader title="Staff" action={isCatalog && <NewEntryButton kind={entryKind} />} />
      <View style={[layoutStyles.column, styles.sections]}>
        <SegmentedControl label="Section" choices={SECTION_CHOICES} value={section} onChange={setSection} />
        {isCatalog && <NoConnectionBanner message="Editing needs a connection." />}
      </View>
      {isCatalog ? (
        <CatalogPanel kind={entryKind} onKindChange={setEntryKind} />
      ) : (
        <TicketQueue filter={ticketFilter} onFilterChange={setTicketFilter} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
