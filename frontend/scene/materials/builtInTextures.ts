import { DataTexture, LinearFilter, LinearMipmapLinearFilter, MathUtils, RepeatWrapping } from 'three';

export interface BuiltInTextures {
  white: DataTexture;
  /** Gray vein-cut limestone for the landing. */
  stone: DataTexture;
}

const BYTES_PER_TEXEL = 4;
const STONE_SIZE = { width: 32, height: 256 };
const STONE_MEAN_LEVEL = 0.9;
const STONE_OCTAVES = [
  { columnCount: 2, rowCount: 9, amplitude: 0.06 },
  { columnCount: 3, rowCount: 47, amplitude: 0.05 },
  { columnCount: 11, rowCount: 128, amplitude: 0.04 },
];

/** `computeLevel` receives texture coordinates and returns an sRGB level from 0 to 1. */
function createGrayTexture(
  width: number,
  height: number,
  computeLevel: (u: number, v: number) => number,
): DataTexture {
  const bytes = new Uint8Array(width * height * BYTES_PER_TEXEL);
  for (let index = 0; index < width * height; index++) {
    const level = computeLevel((index % width) / width, Math.floor(index / width) / height);
    bytes.fill(Math.round(255 * level), index * BYTES_PER_TEXEL, (index + 1) * BYTES_PER_TEXEL);
  }
  const texture = new DataTexture(bytes, width, height);
  texture.wrapS = RepeatWrapping;
  texture.wrapT = RepeatWrapping;
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  texture.needsUpdate = true;
  return texture;
}

/** Returns tileable value noise with a mean of 0. */
function createNoise({
  columnCount,
  rowCount,
  amplitude,
}: (typeof STONE_OCTAVES)[number]): (u: number, v: number) => number {
  const lattice = Array.from(
    { length: columnCount * rowCount },
    (_, index) => MathUtils.seededRandom(index + rowCount) - 0.5,
  );
  const sampleRow = (row: number, x: number): number => {
    const rowStart = (row % rowCount) * columnCount;
    const column = Math.floor(x);
    return MathUtils.lerp(
      lattice[rowStart + column] ?? 0,
      lattice[rowStart + ((column + 1) % columnCount)] ?? 0,
      x - column,
    );
  };
  return (u, v) => {
    const x = u * columnCount;
    const row = Math.floor(v * rowCount);
    return amplitude * MathUtils.lerp(sampleRow(row, x), sampleRow(row + 1, x), v * rowCount - row);
  };
}

export function createBuiltInTextures(): BuiltInTextures {
  const octaves = STONE_OCTAVES.map(createNoise);
  return {
    white: createGrayTexture(1, 1, () => 1),
    stone: createGrayTexture(STONE_SIZE.width, STONE_SIZE.height, (u, v) =>
      octaves.reduce((level, sampleNoise) => level + sampleNoise(u, v), STONE_MEAN_LEVEL),
    ),
  };
}
