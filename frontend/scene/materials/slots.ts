import type { RoomName } from '../lighting/room';
import type { ProgramName } from '../shaders/programs';

export interface SlotDefinition {
  program: ProgramName;
  /** The room whose light and reflections the material receives. */
  room: RoomName;
}

/** In drawing order: surfaces come before those they cover, whose fragments the depth test then rejects. */
export const MATERIAL_SLOTS = {
  mirror: { program: 'unlit', room: 'cabin' },
  landingSteel: { program: 'lit', room: 'landing' },
  landingDoorFinish: { program: 'lit', room: 'landing' },
  landingUnlit: { program: 'unlit', room: 'landing' },
  landingWall: { program: 'lit', room: 'landing' },
  landingDoorLeaf: { program: 'lit', room: 'landing' },
  landingFloor: { program: 'lit', room: 'landing' },
  trim: { program: 'lit', room: 'cabin' },
  bumperInsert: { program: 'lit', room: 'cabin' },
  trimSheet: { program: 'lit', room: 'cabin' },
  doorLeaf: { program: 'lit', room: 'cabin' },
  steel: { program: 'lit', room: 'cabin' },
  ceiling: { program: 'lit', room: 'cabin' },
  leftWall: { program: 'lit', room: 'cabin' },
  rightWall: { program: 'lit', room: 'cabin' },
  rearWall: { program: 'lit', room: 'cabin' },
  leftGlass: { program: 'glassWall', room: 'cabin' },
  rearGlass: { program: 'glassWall', room: 'cabin' },
  rightGlass: { program: 'glassWall', room: 'cabin' },
  secondLanding: { program: 'unlit', room: 'cabin' },
  floorInlay: { program: 'lit', room: 'cabin' },
  floor: { program: 'lit', room: 'cabin' },
  diffuser: { program: 'unlit', room: 'cabin' },
  print: { program: 'unlit', room: 'cabin' },
  downlight: { program: 'unlit', room: 'cabin' },
  lightStrip: { program: 'unlit', room: 'cabin' },
  unlit: { program: 'unlit', room: 'cabin' },
  backdrop: { program: 'backdrop', room: 'cabin' },
  shadow: { program: 'overlay', room: 'cabin' },
  glow: { program: 'overlay', room: 'cabin' },
  glass: { program: 'doorGlass', room: 'cabin' },
  landingGlass: { program: 'doorGlass', room: 'landing' },
} satisfies Record<string, SlotDefinition>;

export type MaterialSlot = keyof typeof MATERIAL_SLOTS;

/** Slots that are drawn with another slot's material, and so in the same draw call. */
export type SlotAliases = Partial<Record<MaterialSlot, MaterialSlot>>;

export const SLOT_NAMES = Object.keys(MATERIAL_SLOTS) as MaterialSlot[];

export function getRenderOrder(slot: MaterialSlot): number {
  return SLOT_NAMES.indexOf(slot);
}
