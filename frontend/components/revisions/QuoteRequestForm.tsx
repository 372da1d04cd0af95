import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { FormScreen } from '@/components/ui/FormScreen';
import { InlineIcon } from '@/components/ui/InlineIcon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useDiscardGuard } from '@/components/ui/modals/useDiscardGuard';
import { NoConnectionBanner } from '@/components/ui/NoConnectionBanner';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/config/theme';
import { hasAllSurfaces } from '@/domain/projects/projectRules';
import { resolveContent } from '@/domain/revisions/revisionContent';
import { findCurrentRevision, getNextLetter } from '@/domain/revisions/revisionHistory';
import { useIsOffline } from '@/hooks/network/useIsOffline';
import { useQuoteRequest } from '@/hooks/revisions/useQuoteRequest';
import { useRevisionHistory } from '@/hooks/revisions/useRevisions';
import type { Project } from '@/types/api';
import type { RevisionContent } from '@/types/revisions';

import { ContactField } from './ContactField';
import { RevisionPreview } from './RevisionPreview';

export function QuoteRequestForm({
  project,
  content,
}: {
  project: Project;
  content: RevisionContent;
}): ReactNode {
  const request = useQuoteRequest(project);
  const { history } = useRevisionHistory(project);
  const isOffline = useIsOffline();
  const { discardDialog, leaveScreen } = useDiscardGuard(request.text !== '', request.discardDraft);
  const letter = findCurrentRevision(history, content)?.letter ?? getNextLetter(history);
  const isTextTooLong = request.textErrorMessage !== undefined;
  const files = project.ceilingUploadId
    ? 'drawings, panel schedule and print image'
    : 'drawings and panel schedule';

  return (
    <FormScreen
      title="Request a quote"
      discardDialog={discardDialog}
      footer={
        <>
          <FieldError message={request.sendErrorMessage} />
          {/* The field's own error can be scrolled out of view while Send is disabled. */}
          {isTextTooLong && (
            <Text variant="caption" color="onSurfaceMuted" align="center">
              Shorten your message to send it.
            </Text>
          )}
          <Button
            label={request.sendErrorMessage ? 'Retry' : 'Send'}
            icon="paper-plane-outline"
            isLoading={request.isSending}
            isDisabled={isOffline || isTextTooLong}
            onPress={() =>
              request.sendRequest((ticketId) => leaveScreen(StackActions.replace('Ticket', { ticketId })))
            }
          />
        </>
      }
    >
      <NoConnectionBanner message="A quote request needs a connection." />
      <RevisionPreview letter={letter} content={resolveContent(content)}>
        <Text variant="caption" color="onSurfaceMuted">
          {`We'll quote for the design exactly as it is now. Later edits won't change revision ${letter}.`}
        </Text>
      </RevisionPreview>
      {!hasAllSurfaces(project) && (
        <Banner
          tone="warning"
          icon="information-circle-outline"
          message="Surfaces without a choice are sent as “Not selected”."
        />
      )}
      {history.openTicketId !== null && (
        <Banner
          tone="primary"
          icon="chatbubbles-outline"
          message="This joins your open request, with what has changed."
        />
      )}
      <TextField
        label="Message"
        annotation="Optional"
        placeholder="Timing, site access or questions"
        value={request.text}
        onChangeText={request.changeText}
        error={request.textErrorMessage}
        readOnly={request.isSending}
        multiline
      />
      <ContactField />
      <View style={styles.note}>
        <InlineIcon name="attach" color="onSurfaceMuted" />
        <Text variant="caption" color="onSurfaceMuted" style={layoutStyles.fill}>
          {`The PDF, ${files} go with it. Replies arrive in Support.`}
        </Text>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
});
