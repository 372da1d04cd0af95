import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { TicketList } from '@/components/support/TicketList';
import { UnsentTicketBanner } from '@/components/support/UnsentTicketBanner';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { TabHeader } from '@/components/ui/TabHeader';

export function SupportScreen(): ReactNode {
  const navigation = useNavigation();
  const openNewTicket = (): void => navigation.navigate('NewTicket');

  return (
    <Screen>
      <TabHeader
        title="Support"
        action={<IconButton icon="add" label="New ticket" variant="primary" onPress={openNewTicket} />}
      />
      <UnsentTicketBanner />
      <TicketList
        scope={{ viewerRole: 'requester' }}
        emptyState={
          <StateMessage
            icon="chatbubbles-outline"
            title="No tickets yet"
            message="Ask a question or suggest a feature. Our replies, and those to your quote requests, arrive here."
            action={{ label: 'Open a ticket', icon: 'add', onPress: openNewTicket }}
          />
        }
      />
    </Screen>
  );
}
