import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RevisionPreview } from '@/components/revisions/RevisionPreview';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { resolveContent } from '@/domain/revisions/revisionContent';
import { revisionSchema } from '@/services/revisions';
import type { TicketMessage } from '@/types/api';

interface SentRevisionCardProps {
  revision: NonNullable<TicketMessage['revision']>;
  changes: string[];
  /** The revision sent before it in the same ticket. */
  previousRevisionId: string | undefined;
  /** Only the newest revision has a picture, so that a long thread renders one cabin. */
  isNewest: boolean;
}

export function SentRevisionCard({
  revision,
  changes,
  previousRevisionId,
  isNewest,
}: SentRevisionCardProps): ReactNode {
  const navigation = useNavigation();
  const content = isNewest ? revisionSchema.safeParse(revision).data?.content : undefined;
  const changeText = changes.length > 0 ? `Changed: ${changes.join('; ')}` : undefined;
  const openRevision = (): void =>
    navigation.navigate('Revision', { revisionId: revision.id, previousRevisionId });

  if (!content) {
    return (
      <ListGroup>
        <ListRow
          icon="lock-closed-outline"
          title={`Revision ${revision.letter}`}
          subtitle={changeText}
          hasChevron
          onPress={openRevision}
        />
      </ListGroup>
    );
  }
  return (
    <RevisionPreview letter={revision.letter} content={resolveContent(content)}>
      {changeText !== undefined && (
        <Text variant="caption" color="onSurfaceVariant">
          {changeText}
        </Text>
      )}
      <Button label={`Open revision ${revision.letter}`} variant="tonal" isCompact onPress={openRevision} />
    </RevisionPreview>
  );
}
