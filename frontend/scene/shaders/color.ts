export const luminanceWeights = /* glsl */ `const vec3 LUMINANCE_WEIGHTS = vec3(0.2126, 0.7152, 0.0722);`;

/** A capture stores radiance relative to the ambient light, so that it stays usable when the lights change. */
export const captureRange = /* glsl */ `const float CAPTURE_RANGE = 10.0;`;

export const ditherFunctions = /* glsl */ `
// Interleaved gradient noise of one 8-bit step, against banding.
float computeDither() {
  return (fract(52.9829189 * fract(dot(gl_FragCoord.xy, vec2(0.06711056, 0.00583715)))) - 0.5) / 255.0;
}
`;

/** The shaders encode their own output, so that render targets and the screen receive the same values. */
export const colorFunctions = /* glsl */ `
${luminanceWeights}
${ditherFunctions}
uniform bool isCapturePass;
uniform vec3 passTint;
uniform vec3 ambientColor;

${captureRange}
// Khronos PBR Neutral. Its full toe offset turns walnut orange.
const float TOE_WEIGHT = 0.06;
const float COMPRESSION_START = 0.76;
const float DESATURATION = 0.15;

// A cubic fit of the sRGB transfer function.
vec3 decodeSrgb(vec3 encoded) {
  return encoded * (encoded * (encoded * 0.305306 + 0.682171) + 0.012523);
}

// A fit of the sRGB power curve, within half an 8-bit step; square roots are cheaper than pow().
vec3 encodeSrgb(vec3 color) {
  vec3 squareRoot = sqrt(max(color, 0.0));
  return max(0.84026 * squareRoot + 0.29264 * sqrt(squareRoot) - 0.05795 * color - 0.0756, 0.0);
}

vec3 decodeCapture(vec3 texel) {
  return texel * texel * CAPTURE_RANGE * ambientColor;
}

vec3 applyToneMapping(vec3 color) {
  float minimum = min(color.r, min(color.g, color.b));
  color -= TOE_WEIGHT * (minimum < 0.08 ? minimum - 6.25 * minimum * minimum : 0.04);
  float peak = max(color.r, max(color.g, color.b));
  if (peak < COMPRESSION_START) return color;
  float headroom = 1.0 - COMPRESSION_START;
  float compressedPeak = 1.0 - headroom * headroom / (peak + headroom - COMPRESSION_START);
  float whiteFraction = 1.0 - 1.0 / (DESATURATION * (peak - compressedPeak) + 1.0);
  return compressedPeak * mix(color / peak, vec3(1.0), whiteFraction);
}

vec3 encodeOutput(vec3 radiance) {
  if (isCapturePass) return sqrt(max(radiance, 0.0) / (CAPTURE_RANGE * ambientColor));
  return encodeSrgb(applyToneMapping(radiance * passTint)) + computeDither();
}
`;
