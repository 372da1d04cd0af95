import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AboutSheet } from '@/components/about/AboutSheet';
import { ScaledSwatch } from '@/components/about/ScaledSwatch';
import { CatalogSwatch } from '@/components/media/CatalogSwatch';
import { Spinner } from '@/components/ui/Spinner';
import { radii } from '@/config/theme';
import { useStoredImage } from '@/hooks/images/useStoredImage';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { CatalogOption, DoorFinish } from '@/types/api';

import { SwatchButton } from './SwatchButton';
import { SwatchRow } from './SwatchRow';

const ROW_LABELS = { title: 'Finish', label: 'Door finish' };

interface FinishSwatchProps {
  finish: DoorFinish;
  isSelected: boolean;
  onSelect: (finishName: string) => void;
}

const FinishSwatch = memo(function FinishSwatch({
  finish,
  isSelected,
  onSelect,
}: FinishSwatchProps): ReactNode {
  const styles = useStyles();
  const texture = useStoredImage(isSelected ? finish.textureFileId : null);

  return (
    <SwatchButton
      label={finish.name}
      borderRadius={radii.full}
      isSelected={isSelected}
      isLoading={texture.isLoading}
      onPress={() => onSelect(finish.name)}
    >
      <CatalogSwatch entry={finish} />
      {texture.isLoading && (
        <View style={styles.progress}>
          <Spinner color="onOverlay" />
        </View>
      )}
    </SwatchButton>
  );
});

interface FinishPickerProps {
  door: CatalogOption | null;
  catalogFinishes: DoorFinish[];
  selectedName: string | null;
  onSelect: (finishName: string) => void;
}

/** The finishes that the chosen door is made in. */
export function FinishPicker({
  door,
  catalogFinishes,
  selectedName,
  onSelect,
}: FinishPickerProps): ReactNode {
  const [isAboutVisible, setIsAboutVisible] = useState(false);

  if (!door) {
    return <SwatchRow {...ROW_LABELS} caption="Choose a door style to see its finishes" />;
  }
  if (selectedName === null) {
    return <SwatchRow {...ROW_LABELS} caption="The doors keep their present finish" />;
  }
  const finishes = door.finishes.flatMap((name) => catalogFinishes.filter((finish) => finish.name === name));
  const selectedFinish = catalogFinishes.find((finish) => finish.name === selectedName);

  return (
    <>
      <SwatchRow
        {...ROW_LABELS}
        title={door.finishes.includes(selectedName) ? ROW_LABELS.title : 'Discontinued'}
        caption={selectedName}
        selectedIndex={finishes.findIndex((finish) => finish.name === selectedName)}
        onOpenAbout={selectedFinish && ((): void => setIsAboutVisible(true))}
      >
        {finishes.map((finish) => (
          <FinishSwatch
            key={finish.name}
            finish={finish}
            isSelected={finish.name === selectedName}
            onSelect={onSelect}
          />
        ))}
      </SwatchRow>
      {selectedFinish && (
        <AboutSheet
          name={selectedFinish.name}
          description={selectedFinish.description}
          picture={<ScaledSwatch source={selectedFinish} />}
          isVisible={isAboutVisible}
          onClose={() => setIsAboutVisible(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { position: 'absolute', inset: 0, justifyContent: 'center', backgroundColor: colors.overlay },
}));
