import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { StoredImage } from '@/components/media/StoredImage';
import { TileField } from '@/components/ui/TileField';
import type { TexturePreparation } from '@/hooks/textures/useTexturePreparation';
import type { Choice } from '@/types/choice';
import type { PreparedTexture, RepeatMode } from '@/types/textures';

const REPEAT_CHOICES: (Choice<RepeatMode> & { path: string })[] = [
  {
    value: 'natural',
    label: 'Natural',
    description: 'Blended, for stone or wood',
    path: 'M-4 52C20 50 24 26 48 24S76 6 84-4M16 84C30 60 52 66 66 46s34-14 58-30M78 84c8-18 28-14 46-30',
  },
  {
    value: 'pattern',
    label: 'Pattern',
    description: 'Matched, for stripes or checks',
    path: 'M0 40L40 0l80 80M0 0l80 80 40-40L80 0 0 80M0 40l40 40L120 0',
  },
  {
    value: 'tile',
    label: 'Tiles',
    description: 'Whole pieces with joints',
    path: 'M40 0v80M80 0v80M0 40h120',
  },
];

function RepeatPicture({ texture, path }: { texture: PreparedTexture | undefined; path: string }): ReactNode {
  return (
    <>
      <StoredImage
        fileId={texture?.textureFileId ?? null}
        placeholderColor={texture?.baseColor}
        style={StyleSheet.absoluteFill}
      />
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 120 80"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={120} height={80} fill="black" fillOpacity={0.2} />
        <Path d={path} fill="none" stroke="white" strokeWidth={2} />
      </Svg>
    </>
  );
}

export function RepeatField({ preparation }: { preparation: TexturePreparation }): ReactNode {
  const { field } = useController({ control: preparation.control, name: 'repeatMode' });

  return (
    <TileField
      label="Repeat"
      annotation={REPEAT_CHOICES.find(({ value }) => value === field.value)?.description}
      variant="swatch"
      tiles={REPEAT_CHOICES.map(({ value, label, path }) => ({
        label,
        picture: <RepeatPicture texture={preparation.texture} path={path} />,
        isSelected: value === field.value,
        onPress: () => field.onChange(value),
      }))}
    />
  );
}
