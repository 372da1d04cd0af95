import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListRow } from '@/components/ui/ListRow';
import { StateMessage } from '@/components/ui/StateMessage';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { spacing } from '@/config/theme';
import { listSurfaceOptions } from '@/domain/catalog/catalogChoices';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useCatalogMutation } from '@/hooks/catalog/useCatalogMutation';
import { describeError } from '@/services/errors';
import { moveCatalogOption } from '@/services/staffCatalog';
import type { CatalogOption, Surface } from '@/types/api';
import { showToast } from '@/utils/showToast';

import { CatalogList, EntryThumbnail } from './CatalogList';

/** The options of a surface. Two taps reorder them: one on an option's move button, one on its destination. */
export function OptionList({ surface }: { surface: Surface }): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { catalog, ...queryState } = useCatalog();
  const options = catalog ? listSurfaceOptions(catalog, surface) : [];
  const [movingId, setMovingId] = useState<string>();
  const movingIndex = options.findIndex(({ id }) => id === movingId);
  const movingOption = options[movingIndex];
  const stopMoving = (): void => setMovingId(undefined);
  const { mutate, isPending } = useCatalogMutation(
    (client, move: { optionId: string; beforeIndex: number }) =>
      moveCatalogOption(client, move.optionId, options[move.beforeIndex]?.id ?? null),
  );

  function moveOption({ id, name }: CatalogOption, targetIndex: number): void {
    mutate(
      { optionId: id, beforeIndex: targetIndex < movingIndex ? targetIndex : targetIndex + 1 },
      {
        onSuccess() {
          stopMoving();
          showToast(`“${name}” is now number ${targetIndex + 1}.`);
        },
        onError: (error) => showToast(describeError(error), 'error'),
      },
    );
  }

  function handleRowPress(option: CatalogOption, index: number): void {
    if (!movingOption) {
      navigation.navigate('CatalogOption', { surface, optionId: option.id });
    } else if (option === movingOption) {
      stopMoving();
    } else if (!isPending) {
      moveOption(movingOption, index);
    }
  }

  function renderMoveButton(option: CatalogOption, index: number): ReactNode {
    if (!movingOption) {
      return (
        <IconButton
          icon="swap-vertical"
          label={`Move ${option.name}`}
          variant="muted"
          onPress={() => setMovingId(option.id)}
        />
      );
    }
    if (option === movingOption) {
      return (
        <IconButton
          icon="swap-vertical"
          label="Stop moving"
          variant="primary"
          isLoading={isPending}
          onPress={stopMoving}
        />
      );
    }
    const isAbove = index < movingIndex;
    return (
      <IconButton
        icon={isAbove ? 'arrow-up' : 'arrow-down'}
        label={`Put it ${isAbove ? 'above' : 'below'} ${option.name}`}
        onPress={() => handleRowPress(option, index)}
      />
    );
  }

  return (
    <>
      <CatalogList
        {...queryState}
        entries={catalog && options}
        renderRow={(option, index) => (
          <View style={styles.row}>
            <View style={layoutStyles.fill}>
              <ListRow
                title={option.name}
                subtitle={`${option.code} · ${option.category}`}
                leading={<EntryThumbnail entry={option} />}
                badge={!option.active && <Badge label="Retired" tone="neutral" />}
                onPress={() => handleRowPress(option, index)}
              />
            </View>
            {renderMoveButton(option, index)}
          </View>
        )}
        emptyState={
          <StateMessage
            icon="layers-outline"
            title={`No ${surface}s yet`}
            message={`Designers need at least one ${surface} to finish a cabin.`}
            action={{
              label: `Add a ${surface}`,
              onPress: () => navigation.navigate('CatalogOption', { surface }),
            }}
          />
        }
      />
      {/* With large text the banner would leave no height for the rows, whose buttons also move and cancel. */}
      {movingOption && !isLargeText && (
        <Banner
          tone="primary"
          icon="swap-vertical"
          message={`Tap where “${movingOption.name}” should go.`}
          action={{ label: 'Cancel', onPress: stopMoving }}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
