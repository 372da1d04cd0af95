import once from 'lodash/once';
import { DataTexture, LinearFilter, LinearMipmapLinearFilter, MathUtils, RepeatWrapping } from 'three';

const BYTES_PER_TEXEL = 4;
const STONE_SIZE = { width: 32, height: 256 };
const STONE_MEAN_LEVEL = 0.9;
const STONE_OCTAVES = [
  { columnCount: 2, rowCount: 9, amplitude: 0.06 },
  { columnCount: 3, rowCount: 47, amplitude: 0.05 },
  { columnCount: 11, rowCount: 128, amplitude: 0.04 },
];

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

// Computed once for all contexts.
const getStoneTexels = once((): Uint8Array<ArrayBuffer> => {
  const { width, height } = STONE_SIZE;
  const octaves = STONE_OCTAVES.map(createNoise);
  const texels = new Uint8Array(width * height * BYTES_PER_TEXEL);
  for (let index = 0; index < width * height; index++) {
    const u = (index % width) / width;
    const v = Math.floor(index / width) / height;
    const level = octaves.reduce((sum, sampleNoise) => sum + sampleNoise(u, v), STONE_MEAN_LEVEL);
    texels.fill(Math.round(255 * level), index * BYTES_PER_TEXEL, (index + 1) * BYTES_PER_TEXEL);
  }
  return texels;
});

/** Gray vein-cut limestone for the landing. */
export function createStoneTexture(): DataTexture {
  const texture = new DataTexture(getStoneTexels(), STONE_SIZE.width, STONE_SIZE.height);
  texture.wrapS = RepeatWrapping;
  texture.wrapT = RepeatWrapping;
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  texture.needsUpdate = true;
  return texture;
}
