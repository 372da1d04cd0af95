export const varyings = /* glsl */ `
varying vec3 worldPosition; // Metres.
varying vec3 worldNormal;
varying vec2 mapCoordinates;
varying vec2 sheetPosition; // Metres from the shape's texture origin; moves with a door leaf.
varying vec3 vertexTint;
`;

export const litVaryings = /* glsl */ `
flat varying vec3 lightTint;
flat varying float meanWallLuminance; // Relative to the ambient light; 1 where reflectionContrast is 0.
`;
