import type { CabinLayout, ControlButton } from '@/domain/cabinLayout/types';

export function listButtons({ cabin, walls }: CabinLayout): ControlButton[] {
  return walls[cabin.controlPanelWall].controlPanel?.buttons ?? [];
}

export function isWithin(value: number, { min, max }: { min: number; max: number }): boolean {
  return value >= min && value <= max;
}
