import { METERS_PER_MM } from '../units';
import { captureRange, luminanceWeights } from './color';
import { varyings } from './varyings';

export const vertexShader = /* glsl */ `
${varyings}
${luminanceWeights}
${captureRange}
attribute vec3 mapping; // Millimetres from the texture origin, and the texture seed.
attribute vec3 tint;

uniform vec2 mirrorTransform; // Scale and offset that undo the mirror pass's reflection of z.
uniform mat3 mapTransform;
uniform float seedWeight;
uniform float slideLimit; // Largest abs(x) in metres.
uniform sampler2D lightTintMap;
uniform samplerCube captureMap;
uniform float reflectionContrast;

const float LAST_MIP_LEVEL = 16.0;
const vec2 SEED_DIRECTION = vec2(1.0, 3.7);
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
  if (reflectionContrast == 0.0) return 1.0;
  vec3 texel = textureLod(captureMap, REAR_CORNER_DIRECTION, LAST_MIP_LEVEL).rgb;
  return CAPTURE_RANGE * dot(texel * texel, LUMINANCE_WEIGHTS) + WALL_BLACK_LEVEL;
}

void main() {
  vec4 drawnPosition = modelMatrix * vec4(position, 1.0);
  // Crops a sliding leaf at its pocket; in the cut-away it would protrude from the cabin.
  float overshoot = drawnPosition.x - clamp(drawnPosition.x, -slideLimit, slideLimit);
  drawnPosition.x -= overshoot;
  vec2 mappedPosition = mapping.xy + vec2(overshoot / ${METERS_PER_MM}, 0.0);

  worldPosition = vec3(drawnPosition.xy, drawnPosition.z * mirrorTransform.x + mirrorTransform.y);
  worldNormal = normalize(mat3(modelMatrix) * normal) * vec3(1.0, 1.0, mirrorTransform.x);
  mapCoordinates = (mapTransform * vec3(mappedPosition, 1.0)).xy + seedWeight * mapping.z * SEED_DIRECTION;
  sheetPosition = mappedPosition * ${METERS_PER_MM};
  vertexTint = tint;
  lightTint = computeLightTint();
  meanWallLuminance = computeMeanWallLuminance();
  gl_Position = projectionMatrix * viewMatrix * drawnPosition;
}
`;
