import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 44 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { container, content } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };

  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[container] }]}>
      <Icon name={icon} size={size / 2} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
