import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from '@/components/ui/Footer';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, sizes } from '@/config/theme';

import { DesignSkeleton } from './DesignPlaceholder';
import { useHeroHeight, type HeroScreenName } from './useHeroHeight';

/** Replaces the PictureScreen of a project or a revision while it loads. */
export function SummarySkeleton({ screenName }: { screenName: HeroScreenName }): ReactNode {
  const { top } = useSafeAreaInsets();
  const height = useHeroHeight(screenName);

  return (
    <Screen>
      <View style={{ height, marginTop: -top, paddingTop: top }}>
        <Skeleton style={styles.picture} />
        <ScreenHeader title={screenName} />
      </View>
      <DesignSkeleton hasPicture={false} />
      <Footer>
        <Skeleton style={styles.button} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { ...StyleSheet.absoluteFill, borderRadius: 0 },
  button: { height: sizes.control, borderRadius: radii.control },
});
