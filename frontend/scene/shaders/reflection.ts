/** Box-projected reflections from the room's cube capture. */
export const reflectionFunctions = /* glsl */ `
uniform samplerCube captureMap;
uniform vec3 captureOrigin;
uniform vec2 mirrorWalls; // 1 if the side walls (x) or the rear wall (y) are mirrors, else 0.
uniform vec2 rearMirror; // Half width (0 without a mirror) and height of the lower edge, in metres.
uniform float reflectionContrast; // The largest fraction by which a reflection scales the diffuse light.
uniform float sheenStrength;
uniform float bandStrength;
uniform vec2 bandFrequencies; // Over azimuth, where an integer keeps the bands continuous, and over elevation.
uniform float captureSize; // Pixels; 0 while no capture is available.

const float WALL_CLEARANCE = 0.002; // Metres.
const float MAX_MIRROR_ROUGHNESS = 0.05;
const int MAX_BOUNCE_COUNT = 3;
const float REAR_MIRROR_REFLECTANCE = 0.86;
const float ROUGHNESS_BLUR_TEXELS = 12.0;
const float GRAIN_BLUR_TEXELS = 60.0;
const int GRAIN_SAMPLE_COUNT = 3;
const float UNCAPTURED_ROOM_ALBEDO = 0.8;
const float METAL_DESATURATION = 0.55;
const float METAL_FILL_LIGHT = 0.38;
const float FINE_BAND_FREQUENCY = 57.0;
// From captureOrigin a wall spans a far wider angle, and the view's frequencies would make it look corrugated.
const vec2 CAPTURE_BAND_FREQUENCIES = vec2(7.0, 17.0);
const vec2 BAND_AMPLITUDES = vec2(-1.25, 0.95); // The fine bands scale with grainStretch.
const float HORIZONTAL_BAND_SCALE = 0.55;
const float BAND_WHITENING = 0.34;
const float TUBE_BAND_STRENGTH = 0.7;
const float MAX_POLISHED_ROUGHNESS = 0.3;
const float CONTACT_GAIN = 2.0;
const float CONTACT_RANGE = 0.8; // Metres.
const float SHEEN_FREQUENCY = 11.0;
const float SHEEN_SLANT = 6.0;

struct RoomHit {
  vec3 position;
  float rayLength; // Metres, over all bounces.
  vec3 transmission; // The tint of the mirrors along the ray.
};

// Returns the distance to the room's boundary in w, and 1 in the component of the axis that it crosses.
vec4 intersectRoom(vec3 origin, vec3 direction) {
  vec3 exitDistances = mix(origin - roomMin, roomMax - origin, step(0.0, direction)) / max(abs(direction), 1e-5);
  float hitDistance = min(exitDistances.x, min(exitDistances.y, exitDistances.z));
  return vec4(step(exitDistances, vec3(hitDistance)), hitDistance);
}

// The square root of the wall's color, which is how a capture encodes it.
vec3 sampleMirrorWallTint(vec3 wallPosition) {
  return min(textureLod(captureMap, wallPosition - captureOrigin, 0.0).rgb * sqrt(CAPTURE_RANGE), 1.0);
}

// A capture shows a mirror as flat color, so the ray of a polished finish continues beyond each one.
RoomHit traceRoom(vec3 direction) {
  RoomHit hit = RoomHit(clamp(worldPosition, roomMin + WALL_CLEARANCE, roomMax - WALL_CLEARANCE), 0.0, vec3(1.0));
  int bounceCount = roughness < MAX_MIRROR_ROUGHNESS && captureSize > 0.0 ? MAX_BOUNCE_COUNT : 0;
  for (int bounce = 0; bounce <= MAX_BOUNCE_COUNT; bounce++) {
    vec4 boundary = intersectRoom(hit.position, direction);
    hit.position += direction * boundary.w;
    hit.rayLength += boundary.w;
    vec2 hitWalls = boundary.xz * vec2(1.0, step(direction.z, 0.0));
    bool isRearMirror = hitWalls.y > 0.0 && abs(hit.position.x) < rearMirror.x && hit.position.y > rearMirror.y;
    if (bounce == bounceCount || !(isRearMirror || dot(hitWalls, mirrorWalls) > 0.0)) break;
    direction *= 1.0 - 2.0 * boundary.xyz;
    hit.transmission *= isRearMirror ? vec3(REAR_MIRROR_REFLECTANCE) : sampleMirrorWallTint(hit.position);
  }
  return hit;
}

vec3 sampleCapture(Surface surface, RoomHit hit) {
  vec3 hitOffset = hit.position - captureOrigin;
  // The mip level is the footprint of the reflection lobe as seen from captureOrigin.
  float footprintTexels = surface.coneAngle * hit.rayLength * inversesqrt(dot(hitOffset, hitOffset)) * captureSize;
  float minimumTexels = 1.0 + ROUGHNESS_BLUR_TEXELS * surface.roughness + GRAIN_BLUR_TEXELS * surface.grainStretch;
  float level = log2(min(max(footprintTexels, minimumTexels), captureSize / 4.0));

  int sampleCount = grainStretch > 0.0 ? GRAIN_SAMPLE_COUNT : 1;
  vec3 sampleStep = surface.grainAxis * 2.0 * surface.grainStretch * hit.rayLength / float(sampleCount);
  vec3 sampleOffset = hitOffset - sampleStep * 0.5 * float(sampleCount - 1);
  vec3 total = vec3(0.0);
  for (int index = 0; index < sampleCount; index++) {
    total += textureLod(captureMap, sampleOffset, level).rgb;
    sampleOffset += sampleStep;
  }
  return hit.transmission * decodeCapture(total / float(sampleCount));
}

// Not physical. A uniform cabin has no contrast to reflect, so without these bands metal looks painted.
float computeMetalContrast(Surface surface, vec3 direction, float azimuth) {
  vec2 viewPhases = vec2(dot(bandFrequencies, vec2(azimuth, direction.y)), FINE_BAND_FREQUENCY * azimuth);
  vec2 phases = isCapturePass ? CAPTURE_BAND_FREQUENCIES * azimuth : viewPhases;
  float sheetBands = bandStrength * surface.metalness * dot(BAND_AMPLITUDES * vec2(1.0, surface.grainStretch), cos(phases));
  // Zero on faces that are aligned with the room.
  float tubeBands = -TUBE_BAND_STRENGTH * sin(FULL_TURN * surface.normal.y) * (1.0 - smoothstep(0.2, 0.5, surface.coneAngle));
  return (1.0 + tubeBands) * exp(isCapturePass ? 0.5 * sheetBands : sheetBands);
}

float computePolish(Surface surface) {
  return 1.0 - smoothstep(0.0, MAX_POLISHED_ROUGHNESS, surface.roughness);
}

// Strengthens the reflection of whatever stands on a polished surface, which a white floor would not show.
float computeContactGain(Surface surface, RoomHit hit) {
  return 1.0 + CONTACT_GAIN * computePolish(surface) * (1.0 - smoothstep(0.0, CONTACT_RANGE, hit.rayLength));
}

// Not physical either: the slanted reflection of a studio light, by which the eye recognizes gloss.
float computeGlossSheen(Surface surface, vec3 direction, float azimuth) {
  float wave = sin(SHEEN_FREQUENCY * azimuth + SHEEN_SLANT * direction.y);
  return isCapturePass ? 0.0 : sheenStrength * computePolish(surface) * smoothstep(0.45 - 6.0 * surface.roughness, 0.6 + 3.0 * surface.roughness, wave);
}

// An added reflection vanishes in the brightness of pale stone, so it also scales the diffuse light.
float computeDiffuseGain(vec3 specular) {
  float level = dot(specular, LUMINANCE_WEIGHTS);
  float wallLevel = meanWallLuminance * ambientColor.g;
  return captureSize == 0.0 ? 1.0 : 1.0 + reflectionContrast * (level - wallLevel) / (level + wallLevel);
}

vec3 computeReflection(Surface surface, Lighting lighting, vec3 direction, RoomHit hit) {
  vec3 neutralRoom = UNCAPTURED_ROOM_ALBEDO * lighting.irradiance;
  bool shouldSampleCapture = captureSize > 0.0 && reflectance + metalness > 0.0;
  vec3 room = shouldSampleCapture ? sampleCapture(surface, hit) : neutralRoom;
  // Metal keeps its own color in a dark or strongly colored cabin; the rougher it is, the more.
  float neutrality = surface.metalness * smoothstep(0.0, 0.25, surface.roughness);
  room = mix(room, vec3(dot(room, LUMINANCE_WEIGHTS)), METAL_DESATURATION * neutrality);
  room = mix(room, neutralRoom, METAL_FILL_LIGHT * neutrality);
  // On the floor and ceiling, the true azimuth would fan out from the point nearest to the eye.
  float azimuth = abs(surface.normal.y) > 0.99 ? HORIZONTAL_BAND_SCALE * direction.x : atan(direction.x, direction.z + 1e-6);
  vec3 nonMetalReflection = room + ambientColor * computeGlossSheen(surface, direction, azimuth);
  float contrast = computeMetalContrast(surface, direction, azimuth);
  // The bright bands of a colored metal tend toward white.
  float peakAlbedo = max(surface.albedo.r, max(surface.albedo.g, surface.albedo.b));
  vec3 whitening = mix(vec3(1.0), peakAlbedo / surface.albedo, BAND_WHITENING * smoothstep(0.3, 2.0, contrast));
  vec3 reflection = mix(nonMetalReflection, room * contrast * whitening, min(2.0 * surface.metalness, 1.0));
  return reflection * mix(1.0, lighting.occlusion, surface.roughness);
}
`;
