import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RevisionPreview } from '@/components/revisions/RevisionPreview';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { resolveContent } from '@/domain/revisions/revisionContent';
import { revisionSchema } from '@/services/revisions';
import type { TicketMessage } from '@/types/api';

interface SentRevisionCardProps {
  revision: NonNullable<TicketMessage['revision']>;
  changes: string[];
  /** The revision sent before it in the same ticket. */
  previousRevisionId: string | undefined;
}

export function SentRevisionCard({
  revision,
  changes,
  previousRevisionId,
}: SentRevisionCardProps): ReactNode {
  const navigation = useNavigation();
  const content = revisionSchema.safeParse(revision).data?.content;
  const openButton = (
    <Button
      label={`Open revision ${revision.letter}`}
      variant="tonal"
      isCompact
      onPress={() => navigation.navigate('Revision', { revisionId: revision.id, previousRevisionId })}
    />
  );

  if (!content) {
    return openButton;
  }
  return (
    <RevisionPreview letter={revision.letter} content={resolveContent(content)}>
      {changes.length > 0 && (
        <Text variant="caption" color="onSurfaceVariant">
          <Text variant="captionStrong">Changed: </Text>
          {changes.join('; ')}
        </Text>
      )}
      {openButton}
    </RevisionPreview>
  );
}
