import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { OptionSheet } from '@/components/about/OptionSheet';
import { Banner } from '@/components/ui/Banner';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { spacing } from '@/config/theme';
import { SURFACE_LABELS } from '@/domain/design/designLabels';
import { buildSelectionChanges, getSelectedOptionId, listActiveOptions } from '@/domain/design/wizardSteps';
import {
  canAddMaterial,
  isMaterialSurface,
  MATERIAL_LIMIT_MESSAGE,
  omitOlderMaterials,
} from '@/domain/materials/ownMaterials';
import type { EditableProject } from '@/domain/projects/projectFields';
import { listPrintIds } from '@/domain/projects/projectPrints';
import type { WallTarget } from '@/hooks/design/useWallTarget';
import { useProjectActions } from '@/hooks/projects/useProjects';
import type { Catalog, CatalogOption, Surface } from '@/types/api';
import type { CabinDesign, WallLayoutName } from '@/types/design';
import type { Size } from '@/types/size';
import { showToast } from '@/utils/showToast';

import { CategoryChips } from './CategoryChips';
import { FinishPicker } from './FinishPicker';
import { OptionGrid } from './OptionGrid';
import { OptionTile } from './OptionTile';
import { PrintTile } from './PrintTile';
import { RetiredSelections } from './RetiredSelections';
import { SampleTile } from './SampleTile';
import { WallsRow } from './WallsRow';

// A door's thumbnail is upright, so it needs a taller tile than a texture does.
const DOOR_TILE_HEIGHT_POINTS = 96;

interface OptionPickerProps {
  project: EditableProject;
  design: CabinDesign;
  catalog: Catalog;
  surface: Surface;
  wallTarget: WallTarget;
}

/** The categories and options of one step. */
export function OptionPicker({
  project,
  design,
  catalog,
  surface,
  wallTarget,
}: OptionPickerProps): ReactNode {
  const navigation = useNavigation();
  const { editProject } = useProjectActions();
  const options = useMemo(() => listActiveOptions(catalog, surface), [catalog, surface]);
  const categories = useMemo(() => uniq(options.map((option) => option.category)), [options]);
  const [chosenCategory, setChosenCategory] = useState<string>();
  const [about, setAbout] = useState({ optionId: '', isVisible: false });
  // Staff can retire the last option of a category while it is chosen.
  const category = categories.find((name) => name === chosenCategory);

  const selectedId = getSelectedOptionId(project, surface, wallTarget.walls);
  const visibleOptions =
    category === undefined
      ? omitOlderMaterials(options, selectedId)
      : options.filter((option) => option.category === category);
  const hasPrintTile = surface === 'ceiling' && listPrintIds(project).length > 0;
  const hasSampleTile = isMaterialSurface(surface);
  const leadingTileCount = hasPrintTile || hasSampleTile ? 1 : 0;
  const aboutOption = catalog.options.find(({ id }) => id === about.optionId);

  const selectOption = useLatestCallback((option: CatalogOption) => {
    editProject(project.id, buildSelectionChanges(project, option, wallTarget.walls));
    wallTarget.endSelection();
  });
  const selectLayout = useLatestCallback((wallLayout: WallLayoutName | null) =>
    editProject(project.id, { wallLayout }),
  );
  const selectFinish = useLatestCallback((doorFinish: string) => editProject(project.id, { doorFinish }));
  const openAbout = useLatestCallback(({ id }: CatalogOption) => setAbout({ optionId: id, isVisible: true }));
  const addSample = useLatestCallback(() => {
    if (!canAddMaterial(catalog)) {
      showToast(MATERIAL_LIMIT_MESSAGE, 'error');
    } else if (isMaterialSurface(surface)) {
      navigation.navigate('OwnSample', { projectId: project.id, surface, walls: wallTarget.walls });
      wallTarget.endSelection();
      // Another category would hide the new sample.
      setChosenCategory(undefined);
    }
  });

  function renderTiles(size: Size): ReactNode[] {
    const optionTiles = visibleOptions.map((option) => (
      <OptionTile
        key={option.id}
        width={size.width}
        height={size.height}
        option={option}
        isSelected={option.id === selectedId}
        onSelect={selectOption}
        onOpenAbout={openAbout}
      />
    ));
    return compact([
      hasPrintTile && <PrintTile {...size} key="print" project={project} print={design.print} />,
      hasSampleTile && <SampleTile {...size} key="sample" onPress={addSample} />,
      ...optionTiles,
    ]);
  }

  return (
    <View style={[layoutStyles.column, styles.picker]}>
      {options.length > 0 ? (
        <CategoryChips categories={categories} selectedCategory={category} onSelect={setChosenCategory} />
      ) : (
        <Banner
          tone="warning"
          icon="information-circle-outline"
          message="The catalogue has nothing for this step yet. Ask us in the Support tab."
          style={styles.notice}
        />
      )}
      <RetiredSelections design={design} surface={surface} />
      <OptionGrid
        label={SURFACE_LABELS[surface]}
        preferredTileHeight={surface === 'door' ? DOOR_TILE_HEIGHT_POINTS : undefined}
        scrollKey={[...wallTarget.walls, options.length].join()}
        selectedIndex={leadingTileCount + visibleOptions.findIndex((option) => option.id === selectedId)}
        renderTiles={renderTiles}
      />
      {surface === 'door' && (
        <FinishPicker
          door={design.door}
          catalogFinishes={catalog.doorFinishes}
          selectedName={project.doorFinish}
          onSelect={selectFinish}
        />
      )}
      {surface === 'wall' && (
        <WallsRow design={design} onSelectWalls={wallTarget.selectWalls} onSelectLayout={selectLayout} />
      )}
      {aboutOption && (
        <OptionSheet
          key={aboutOption.id}
          option={aboutOption}
          design={design}
          isVisible={about.isVisible}
          onClose={() => setAbout({ ...about, isVisible: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, gap: spacing.xs },
  notice: { marginHorizontal: spacing.lg },
});
