import { captureRange } from './color';

export const CAPTURE_SIZE_PX = 256;

/** Reads the room's cube map, each face of which is an elevation of one side of the room. Lengths are metres. */
export const captureFunctions = /* glsl */ `
${captureRange}
uniform samplerCube captureMap;
uniform bool hasCapture;

const float CAPTURE_SIZE = float(${CAPTURE_SIZE_PX});
const float MAX_BLUR_TEXELS = CAPTURE_SIZE / 4.0;
const float WALL_CLEARANCE = 0.002;

vec3 clampToRoom(vec3 point) {
  return clamp(point, room.minCorner + WALL_CLEARANCE, room.maxCorner - WALL_CLEARANCE);
}

// Returns the distance from origin to the inside of a box in w, and 1 in the component of the axis that it crosses.
vec4 intersectBox(vec3 origin, vec3 direction, vec3 minCorner, vec3 maxCorner) {
  vec3 exitDistances = mix(origin - minCorner, maxCorner - origin, step(0.0, direction)) / max(abs(direction), 1e-5);
  float hitDistance = min(exitDistances.x, min(exitDistances.y, exitDistances.z));
  return vec4(step(exitDistances, vec3(hitDistance)), hitDistance);
}

float computeCaptureLevel(float blurWidth) {
  float meanSideLength = dot(room.maxCorner - room.minCorner, vec3(1.0 / 3.0));
  return log2(clamp(CAPTURE_SIZE * blurWidth / meanSideLength, 1.0, MAX_BLUR_TEXELS));
}

// The color is encoded as decodeCapture expects. On a wall, alpha is 0 where a handrail covers it.
vec4 sampleCapture(vec3 point, float level) {
  return textureLod(captureMap, (point - room.minCorner) / (room.maxCorner - room.minCorner) - 0.5, level);
}

vec3 decodeCapture(vec3 texel) {
  return texel * texel * CAPTURE_RANGE * room.ambientColor;
}
`;
