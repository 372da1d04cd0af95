import clamp from 'lodash/clamp';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CabinSnapshot } from '@/components/cabin/CabinSnapshot';
import { SharePictureButton } from '@/components/cabin/SharePictureButton';
import { SwatchBoard } from '@/components/cabin/SwatchBoard';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { OverlayButton } from '@/components/ui/OverlayButton';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import { INTERIOR_VIEW } from '@/config/graphics';
import { sizes, spacing } from '@/config/theme';
import { getDoorView } from '@/documents/pdf/documentImages';
import type { ShareSubject } from '@/hooks/documents/useSnapshotShare';
import { useSnapshot } from '@/hooks/scene/useSnapshot';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { CabinDesign } from '@/types/design';
import type { SnapshotView } from '@/types/graphics';

import { PageIndicator } from './PageIndicator';

interface Page extends Pick<SnapshotView, 'preset' | 'framing'> {
  label: string;
}

const PAGES: Page[] = [
  { label: 'Inside', preset: INTERIOR_VIEW.preset },
  // The inset keeps the cabin's roof clear of the status bar.
  { label: 'Corner', preset: 'corner', framing: { zoom: 1, topInsetFraction: 0.1 } },
  { label: 'Entrance', preset: 'entrance' },
  { label: 'Ceiling-up', preset: 'ceilingUp' },
];

interface SummaryHeroProps {
  subject: ShareSubject;
  design: CabinDesign;
  onOpenVisualizer: () => void;
}

/** The swipeable pictures of a PictureScreen. */
export function SummaryHero({ subject, design, onOpenVisualizer }: SummaryHeroProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const pageWidth = useWindowDimensions().width - left - right;
  const isNarrow = useIsNarrowWindow();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  // Only the first page is rendered until a swipe starts, so that no render competes with an export.
  const [hasSwiped, setHasSwiped] = useState(false);
  const maxRenderedDistance = hasSwiped ? 1 : 0;
  const { snapshot, isError } = useSnapshot(design, INTERIOR_VIEW);
  // The PDF's other picture. Requested now, it shares the first one's context, programs and textures.
  useSnapshot(design, getDoorView(design));

  function handleScroll(offsetPoints: number): void {
    setPageIndex(clamp(Math.round(offsetPoints / pageWidth), 0, PAGES.length - 1));
    setHasSwiped(true);
  }

  function showNextPage(): void {
    pagerRef.current?.scrollTo({
      x: ((pageIndex + 1) % PAGES.length) * pageWidth,
      animated: !isMotionReduced,
    });
  }

  if (isError && !snapshot) {
    return (
      <View style={[styles.hero, { paddingTop: top + sizes.touchTarget }]}>
        <SwatchBoard design={design} />
      </View>
    );
  }
  return (
    <View style={styles.hero}>
      <ScrollView
        ref={pagerRef}
        testID="summary-pictures"
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
        scrollEventThrottle={16}
      >
        {PAGES.map(({ preset, framing }, index) => (
          <View key={preset} aria-hidden={index !== pageIndex} style={[styles.page, { width: pageWidth }]}>
            {Math.abs(index - pageIndex) <= maxRenderedDistance && (
              <CabinSnapshot
                design={design}
                preset={preset}
                framing={framing}
                pixelSize={preset === INTERIOR_VIEW.preset ? INTERIOR_VIEW : undefined}
                style={layoutStyles.fill}
              />
            )}
          </View>
        ))}
      </ScrollView>
      <View style={[layoutStyles.column, styles.controls]}>
        <PageIndicator
          labels={PAGES.map(({ label }) => label)}
          pageIndex={pageIndex}
          onPress={showNextPage}
        />
        <View style={styles.buttons}>
          <SharePictureButton
            isIconOnly
            subject={subject}
            design={{ ...design, lightsOn: true }}
            getView={() => ({ ...INTERIOR_VIEW, preset: PAGES[pageIndex]?.preset ?? INTERIOR_VIEW.preset })}
          />
          <OverlayButton
            label="View in 3D"
            icon="cube-outline"
            isIconOnly={isNarrow}
            onPress={onOpenVisualizer}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { flex: 1, overflow: 'hidden', backgroundColor: colors.sceneBackground },
  page: { height: '100%' },
  controls: {
    position: 'absolute',
    bottom: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
}));
