export function createCabinScene(): never {
  throw new Error('The cabin scene is not available.');
}

export function listTextureFileIds(): string[] {
  return [];
}
