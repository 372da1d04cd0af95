import { METERS_PER_MM } from '../units';
import { captureRange, luminanceWeights } from './color';
import { materialDeclarations } from './materialData';
import { litVaryings, varyings } from './varyings';

const vertexFunctions = /* glsl */ `
${varyings}
${materialDeclarations}
attribute vec3 mapping; // Millimetres from the texture origin, and the texture seed.
attribute vec3 tint;
attribute float groupIndex;

uniform int visibleGroupMask;

const vec2 SEED_DIRECTION = vec2(1.0, 3.7);
const vec4 CLIPPED_POSITION = vec4(2.0, 2.0, 2.0, 1.0);

void transformVertex() {
  worldPosition = position;
  // Crops a sliding leaf at its pocket; in the cut-away it would protrude from the cabin.
  vec3 limits = finish.slideLimits;
  float overshoot = step(limits.z, worldPosition.z) * (worldPosition.x - clamp(worldPosition.x, limits.x, limits.y));
  worldPosition.x -= overshoot;
  vec2 mappedPosition = mapping.xy + vec2(overshoot / ${METERS_PER_MM}, 0.0);

  worldNormal = normalize(normal);
  mapCoordinates = (finish.mapTransform * vec3(mappedPosition, 1.0)).xy + finish.seedWeight * mapping.z * SEED_DIRECTION;
  sheetPosition = mappedPosition * ${METERS_PER_MM};
  vertexTint = tint;
  bool isVisible = (visibleGroupMask & (1 << int(groupIndex))) != 0;
  gl_Position = isVisible ? projectionMatrix * vec4(worldPosition, 1.0) : CLIPPED_POSITION;
}
`;

export const vertexShader = /* glsl */ `
${vertexFunctions}

void main() {
  unpackFinish();
  transformVertex();
}
`;

export const litVertexShader = /* glsl */ `
${vertexFunctions}
${litVaryings}
${luminanceWeights}
${captureRange}
uniform sampler2D lightTintMap;
uniform samplerCube captureMap;

const float LAST_MIP_LEVEL = 16.0;
const float LIGHT_TINT_STRENGTH = 0.32;
const float LIGHT_TINT_BLACK_LEVEL = 0.12;
const float DARKEST_PRINT_TRANSMISSION = 0.6;
const vec3 REAR_CORNER_DIRECTION = vec3(1.0, 0.0, -1.0);
const float WALL_BLACK_LEVEL = 0.08;

// The last mip level is the mean color; expo-gl gives JavaScript no access to an image's pixels.
vec3 computeLightTint() {
  vec3 meanColor = textureLod(lightTintMap, vec2(0.5), LAST_MIP_LEVEL).rgb;
  float brightness = dot(meanColor, LUMINANCE_WEIGHTS);
  vec3 chromaticity = (meanColor + LIGHT_TINT_BLACK_LEVEL) / (brightness + LIGHT_TINT_BLACK_LEVEL);
  return mix(vec3(1.0), min(chromaticity, 2.0), LIGHT_TINT_STRENGTH) * mix(DARKEST_PRINT_TRANSMISSION, 1.0, brightness);
}

// Read from the capture, so that it matches the reflections of a draft, which are the previous design's.
float computeMeanWallLuminance() {
  vec3 texel = textureLod(captureMap, REAR_CORNER_DIRECTION, LAST_MIP_LEVEL).rgb;
  return CAPTURE_RANGE * dot(texel * texel, LUMINANCE_WEIGHTS) + WALL_BLACK_LEVEL;
}

void main() {
  unpackFinish();
  unpackRoom();
  transformVertex();
  lightTint = room.hasLightTint ? computeLightTint() : vec3(1.0);
  meanWallLuminance = finish.reflectionContrast > 0.0 ? computeMeanWallLuminance() : 1.0;
}
`;
