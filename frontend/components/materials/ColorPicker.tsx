import { colord, type HsvColor } from 'colord';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '@/config/theme';

import { ColorArea } from './ColorArea';

const FULL_TURN_DEGREES = 360;
const HUE_COLORS = ['#F00', '#FF0', '#0F0', '#0FF', '#00F', '#F0F', '#F00'] as const;
const HORIZONTAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

interface ColorPickerProps {
  /** "#RRGGBB". */
  value: string;
  /** Called at the end of a drag. */
  onChange: (color: string) => void;
}

/** Chooses a color by touch. It is hidden from screen readers, so its form also needs a field for the code. */
export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  // The hue of a gray cannot be recovered from its code, so the dragged color is kept until `value` differs.
  const [drag, setDrag] = useState<{ hsv: HsvColor; value: string }>();
  const hsv = drag?.value === value ? drag.hsv : colord(value).toHsv();
  const hueColor = colord({ h: hsv.h, s: 100, v: 100 }).toHex();

  function previewColor(changes: Partial<HsvColor>): void {
    setDrag({ hsv: { ...hsv, ...changes }, value });
  }

  function commitColor(changes: Partial<HsvColor>): void {
    const newHsv = { ...hsv, ...changes };
    const color = colord(newHsv).toHex().toUpperCase();
    setDrag({ hsv: newHsv, value: color });
    onChange(color);
  }

  return (
    <View aria-hidden>
      <ColorArea
        testId="shade-area"
        thumb={{ x: hsv.s / 100, y: 1 - hsv.v / 100, color: colord(hsv).toHex() }}
        getChanges={({ x, y }) => ({ s: x * 100, v: (1 - y) * 100 })}
        onDrag={previewColor}
        onDragEnd={commitColor}
        style={styles.shadeArea}
      >
        <LinearGradient {...HORIZONTAL} colors={['white', hueColor]} style={styles.shades} />
        <LinearGradient colors={['transparent', 'black']} style={styles.shades} />
      </ColorArea>
      <ColorArea
        testId="hue-area"
        thumb={{ x: hsv.h / FULL_TURN_DEGREES, y: 0.5, color: hueColor }}
        getChanges={({ x }) => ({ h: x * FULL_TURN_DEGREES })}
        onDrag={previewColor}
        onDragEnd={commitColor}
        style={styles.hueArea}
      >
        <LinearGradient {...HORIZONTAL} colors={HUE_COLORS} style={styles.hues} />
      </ColorArea>
    </View>
  );
}

const styles = StyleSheet.create({
  shadeArea: { height: 96 },
  shades: { position: 'absolute', inset: 0, borderRadius: radii.control },
  hueArea: { height: sizes.touchTarget, justifyContent: 'center' },
  hues: { height: 18, borderRadius: 9 },
});
