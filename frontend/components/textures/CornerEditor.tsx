import { Image } from 'expo-image';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  CORNER_NAMES,
  type CornerName,
  findNearestCorner,
  moveCorner,
  type SampleCorners,
} from '@/domain/textures/sampleCorners';
import type { LocalImage } from '@/types/design';
import type { Size } from '@/types/size';

import { CornerHandle } from './CornerHandle';
import { CornerMagnifier } from './CornerMagnifier';
import { SampleOutline } from './SampleOutline';

interface CornerEditorProps {
  photo: LocalImage;
  /** The size of the parent, which the editor fills. */
  size: Size;
  corners: SampleCorners;
  selectedCorner: CornerName;
  onChange: (corners: SampleCorners) => void;
  onSelect: (corner: CornerName) => void;
}

/** A drag anywhere moves the nearest corner by the same distance, so the finger need not cover it. */
export function CornerEditor({
  photo,
  size,
  corners,
  selectedCorner,
  onChange,
  onSelect,
}: CornerEditorProps): ReactNode {
  const liveCorners = useSharedValue(corners);
  const draggedCorner = useSharedValue<CornerName | null>(null);
  const scale = Math.min(size.width / photo.width, size.height / photo.height);
  const photoSize = { width: photo.width * scale, height: photo.height * scale };
  const frame = {
    x: (size.width - photoSize.width) / 2,
    y: (size.height - photoSize.height) / 2,
    ...photoSize,
  };

  useEffect(() => liveCorners.set(corners), [corners, liveCorners]);

  const dragGesture = Gesture.Pan()
    .withTestId('corner-drag')
    .minDistance(0)
    .onBegin(({ x, y }) => {
      const point = { x: (x - frame.x) / frame.width, y: (y - frame.y) / frame.height };
      const name = findNearestCorner(liveCorners.get(), point, frame);
      draggedCorner.set(name);
      scheduleOnRN(onSelect, name);
    })
    .onChange(({ changeX, changeY }) => {
      const name = draggedCorner.get();
      if (name) {
        const offset = { x: changeX / frame.width, y: changeY / frame.height };
        liveCorners.set(moveCorner(liveCorners.get(), name, offset));
      }
    })
    .onEnd(() => scheduleOnRN(onChange, liveCorners.get()))
    .onFinalize(() => draggedCorner.set(null));

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        role="radiogroup"
        aria-label="Corners of the sample"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.picture}>
          <View testID="sample-photo" style={photoSize}>
            <Image
              source={{ uri: photo.uri }}
              accessibilityLabel=""
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
            <SampleOutline corners={liveCorners} size={photoSize} />
          </View>
        </View>
        {CORNER_NAMES.map((name) => (
          <CornerHandle
            key={name}
            name={name}
            position={corners[name]}
            liveCorners={liveCorners}
            frame={frame}
            isSelected={name === selectedCorner}
            onPress={() => onSelect(name)}
          />
        ))}
        <CornerMagnifier
          uri={photo.uri}
          photoSize={photoSize}
          editorWidth={size.width}
          corners={liveCorners}
          draggedCorner={draggedCorner}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
