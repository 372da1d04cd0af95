import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ImageProblemNotice } from '@/components/media/ImageProblemNotice';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import type { IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useImagePicker } from '@/hooks/images/useImagePicker';
import type { PreparedImage } from '@/types/images';

import { SampleArtwork } from './SampleArtwork';

const TIPS: { icon: IconName; title: string; subtitle: string }[] = [
  { icon: 'scan-outline', title: 'Lay it flat', subtitle: 'Keep all four corners in the picture.' },
  {
    icon: 'partly-sunny-outline',
    title: 'Use soft daylight',
    subtitle: 'Shadows and glare show in the cabin.',
  },
  { icon: 'grid-outline', title: 'Is it patterned?', subtitle: 'Show at least two repeats of it.' },
];

export function PhotoPrompt({ onPicked }: { onPicked: (photo: PreparedImage) => void }): ReactNode {
  const { pickImage, activeSource, problem } = useImagePicker('materialPhoto');

  return (
    <>
      {/* The key scrolls back to the top, where a new problem is shown. */}
      <ScrollView key={problem?.code} tabIndex={0} contentContainerStyle={layoutStyles.scrollContent}>
        {problem && <ImageProblemNotice problem={problem} />}
        <View style={styles.artwork}>
          <SampleArtwork />
        </View>
        <ListGroup>
          {TIPS.map((tip) => (
            <ListRow key={tip.title} {...tip} />
          ))}
        </ListGroup>
      </ScrollView>
      <Footer>
        <Button
          label="Take a photo"
          icon="camera-outline"
          isLoading={activeSource === 'camera'}
          onPress={() => pickImage('camera', onPicked)}
        />
        <Button
          label="Choose from gallery"
          icon="images-outline"
          variant="outlined"
          isLoading={activeSource === 'gallery'}
          onPress={() => pickImage('gallery', onPicked)}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ artwork: { flexGrow: 1, minHeight: 120 } });
