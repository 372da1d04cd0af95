import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import { SurfaceSwatch } from '@/components/summary/SurfaceSwatch';
import { ValueRow } from '@/components/summary/ValueRow';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { radii, spacing } from '@/config/theme';
import { usePreferences } from '@/contexts/PreferencesContext';
import { type ComparisonCell, describeCell } from '@/domain/quotation/comparison';
import { describeMass } from '@/domain/quotation/massEstimate';
import { listChanges, type RevisionChange } from '@/domain/quotation/revisionChanges';
import { resolveContent } from '@/domain/revisions/revisionContent';
import { useRevision } from '@/hooks/revisions/useRevisions';
import type { CabinDesign } from '@/types/design';
import type { DocumentContent } from '@/types/documentRecord';

import { CardHeading } from './CardHeading';

function CellSwatch({
  cell: { surface, swatch },
  design,
}: {
  cell: ComparisonCell;
  design: CabinDesign;
}): ReactNode {
  return surface ? (
    <SurfaceSwatch row={surface} design={design} style={styles.swatch} />
  ) : (
    <StoredImage fileId={swatch?.fileId ?? null} placeholderColor={swatch?.color} style={styles.swatch} />
  );
}

interface ChangeRowProps {
  change: RevisionChange;
  previousDesign: CabinDesign;
  design: CabinDesign;
}

function ChangeRow({ change: { label, before, after }, previousDesign, design }: ChangeRowProps): ReactNode {
  const isStacked = useIsLargeText();
  const hasSwatches = [before, after].every(({ surface, swatch }) => surface ?? swatch);
  const [previousText, text] = [before, after].map(describeCell);

  return (
    <View accessible style={[styles.change, !isStacked && styles.row]}>
      {hasSwatches && (
        <View aria-hidden style={[styles.row, styles.swatches]}>
          <CellSwatch cell={before} design={previousDesign} />
          <Icon name="arrow-forward" size={14} color="onSurfaceMuted" />
          <CellSwatch cell={after} design={design} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={4}>{`${label}: ${text}`}</Text>
        <Text variant="caption" color="onSurfaceMuted" numberOfLines={4}>
          {previousText === text ? 'Updated' : `Was ${previousText}`}
        </Text>
      </View>
    </View>
  );
}

interface RevisionChangesProps {
  content: DocumentContent;
  previousRevisionId: string;
}

export function RevisionChanges({ content, previousRevisionId }: RevisionChangesProps): ReactNode {
  const { units } = usePreferences();
  const { revision: previousRevision, error, retry } = useRevision(previousRevisionId);

  if (previousRevision === undefined && !error) {
    return <Skeleton style={styles.skeleton} />;
  }
  if (!previousRevision) {
    return (
      <StaleDataBanner
        offlineMessage="Connect to see what changed."
        failureMessage="We couldn't load what changed."
        hasRefreshFailed
        onRetry={retry}
      />
    );
  }
  const previousContent = resolveContent(previousRevision.content);
  const changes = listChanges(previousContent, content);
  const previousMass = describeMass(previousContent.design, units);
  const mass = describeMass(content.design, units);

  return (
    changes.length > 0 && (
      <>
        <CardHeading
          title={`Changed since revision ${previousRevision.letter}`}
          annotation={changes.length === 1 ? '1 change' : `${changes.length} changes`}
        />
        <ListGroup>
          {changes.map((change) => (
            <ChangeRow
              key={change.label}
              change={change}
              previousDesign={previousContent.design}
              design={content.design}
            />
          ))}
          {mass !== previousMass && (
            <View style={styles.change}>
              <ValueRow label="Finish mass" value={`${previousMass} → ${mass}`} />
            </View>
          )}
        </ListGroup>
      </>
    )
  );
}

const styles = StyleSheet.create({
  change: { gap: spacing.md, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  swatches: { gap: spacing.xs },
  swatch: { width: 36, height: 36, borderRadius: radii.small },
  texts: { flexShrink: 1 },
  skeleton: { height: 120, borderRadius: radii.card },
});
