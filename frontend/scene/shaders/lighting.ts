export const MAX_DOWNLIGHT_COUNT = 6;

/** Direct and ambient light. Lengths are metres. */
export const lightingFunctions = /* glsl */ `
uniform vec3 lampColor;
uniform vec3 lampIntensities; // Downlights, area light and cove.
uniform vec3 floorBounceColor;
uniform vec2 downlightPositions[${MAX_DOWNLIGHT_COUNT}]; // x and z on the ceiling.
uniform int downlightCount;
uniform vec2 beamCosines; // At the outer and inner edge of a downlight's beam.
uniform vec4 areaLightBounds; // Minimum x and z, then maximum x and z.

const float BEAM_SPILL = 0.1;
const float LAMP_RADIUS_SQUARED = 0.08;
const float MIN_LOBE_WIDTH = 0.014;
const float GRAIN_LOBE_FACTOR = 1.4;
const float HIGHLIGHT_ENERGY = 0.07;
const float MAX_HIGHLIGHT = 25.0;
const vec3 COVE_RANGES = vec3(0.16, 1.1, 0.22); // Bright band and long wash down a wall; reach from the wall.
const vec2 COVE_WEIGHTS = vec2(0.8, 0.5);
// Ambient light that favors one direction separates adjoining walls of the same finish.
const float AMBIENT_DIRECTIONALITY = 0.18;
const float FLOOR_AMBIENT_GAIN = 0.3;

struct Lighting {
  vec3 irradiance;
  vec3 highlight;
  float occlusion;
};

// Lambert's formula for a polygon, with the four edges in the components of each vector.
float computeAreaFormFactor(vec3 normal) {
  float height = max(roomMax.y - worldPosition.y, 0.001);
  vec4 cornerX = areaLightBounds.xxzz - worldPosition.x;
  vec4 cornerZ = areaLightBounds.ywwy - worldPosition.z;
  vec4 inverseLength = inversesqrt(cornerX * cornerX + cornerZ * cornerZ + height * height);
  vec4 startX = cornerX * inverseLength, startY = height * inverseLength, startZ = cornerZ * inverseLength;
  vec4 endX = startX.yzwx, endY = startY.yzwx, endZ = startZ.yzwx;
  vec4 cosine = clamp(startX * endX + startY * endY + startZ * endZ, -0.9999, 0.9999);
  vec4 projectedCross = normal.x * (startY * endZ - startZ * endY)
    + normal.y * (startZ * endX - startX * endZ)
    + normal.z * (startX * endY - startY * endX);
  return max(dot(projectedCross, acos(cosine) * inversesqrt(1.0 - cosine * cosine)), 0.0) / FULL_TURN;
}

float computeCoveWash(vec3 normal) {
  float drop = max(roomMax.y - worldPosition.y, 0.0);
  vec2 wallDistance = max(min(worldPosition.xz - roomMin.xz, roomMax.xz - worldPosition.xz), 0.0);
  vec3 falloff = computeFalloff(vec3(drop, drop, min(wallDistance.x, wallDistance.y)) / COVE_RANGES);
  return (1.0 - 0.8 * abs(normal.y)) * dot(COVE_WEIGHTS, falloff.xy) * falloff.z;
}

// Returns the downlights' irradiance and their anisotropic highlight.
vec2 computeDownlights(Surface surface) {
  vec2 lobeWidth = max(surface.coneAngle, MIN_LOBE_WIDTH) + vec2(GRAIN_LOBE_FACTOR * surface.grainStretch, 0.0);
  vec3 alongGrain = surface.grainAxis / lobeWidth.x;
  vec3 acrossGrain = surface.crossGrainAxis / lobeWidth.y;
  vec2 total = vec2(0.0);
  for (int index = 0; index < downlightCount; index++) {
    vec3 offset = vec3(downlightPositions[index], roomMax.y).xzy - worldPosition;
    float distanceSquared = dot(offset, offset);
    vec3 toLight = offset * inversesqrt(distanceSquared + 1e-6);
    float beam = (smoothstep(beamCosines.x, beamCosines.y, toLight.y) + BEAM_SPILL) * max(toLight.y, 0.0);
    float irradiance = beam * max(dot(surface.normal, toLight), 0.0) / (distanceSquared + LAMP_RADIUS_SQUARED);
    vec3 halfway = toLight + surface.toEye;
    vec2 slope = vec2(dot(halfway, alongGrain), dot(halfway, acrossGrain)) / max(dot(halfway, surface.normal), 0.01);
    // (1 - x / 4)^4 approximates the Ward lobe's exp(-x).
    float lobe = max(1.0 - 0.25 * dot(slope, slope), 0.0);
    lobe *= lobe;
    total += irradiance * vec2(1.0, lobe * lobe);
  }
  return total * vec2(1.0, min(HIGHLIGHT_ENERGY / (lobeWidth.x * lobeWidth.y), MAX_HIGHLIGHT));
}

Lighting computeLighting(Surface surface) {
  vec3 normal = surface.normal;
  float occlusion = computeCornerOcclusion(normal);
  vec2 downlights = computeDownlights(surface);
  float direct = dot(lampIntensities, vec3(downlights.x, computeAreaFormFactor(normal), computeCoveWash(normal)));
  vec3 ambient = ambientColor * (1.0 + AMBIENT_DIRECTIONALITY * normal.z + FLOOR_AMBIENT_GAIN * max(normal.y, 0.0))
    + floorBounceColor * max(-normal.y, 0.0);
  vec3 irradiance = lampColor * direct * mix(1.0, occlusion, 0.5) + ambient * occlusion;
  return Lighting(irradiance * lightTint * computeHandrailShadow(), lampColor * lampIntensities.x * downlights.y, occlusion);
}
`;
