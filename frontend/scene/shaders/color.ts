/** A capture stores radiance up to this multiple of the ambient light, so it stays usable when the lights change. */
export const CAPTURE_RANGE = 10;

export const captureRange = /* glsl */ `const float CAPTURE_RANGE = float(${CAPTURE_RANGE});`;

export const luminanceWeights = /* glsl */ `const vec3 LUMINANCE_WEIGHTS = vec3(0.2126, 0.7152, 0.0722);`;

export const ditherFunctions = /* glsl */ `
// Interleaved gradient noise of one 8-bit step, against banding.
float computeDither() {
  return (fract(52.9829189 * fract(dot(gl_FragCoord.xy, vec2(0.06711056, 0.00583715)))) - 0.5) / 255.0;
}
`;

export const colorMapFunctions = /* glsl */ `
uniform sampler2D colorMap;

// Compensates for the absence of anisotropic filtering on expo-gl.
const float MIP_BIAS = -0.5;

// A cubic fit of the sRGB transfer function.
vec3 decodeSrgb(vec3 encoded) {
  return encoded * (encoded * (encoded * 0.305306 + 0.682171) + 0.012523);
}

vec3 sampleColorMap() {
  if (!finish.hasColorMap) return vec3(1.0);
  return decodeSrgb(texture(colorMap, mapCoordinates, MIP_BIAS).rgb);
}
`;

/** The shaders encode their own output, so that render targets and the screen receive the same values. */
export const outputFunctions = /* glsl */ `
${ditherFunctions}
uniform bool isCapturePass;
uniform vec3 radianceScale;

const float COMPRESSION_START = 0.72;
const float HEADROOM = 1.0 - COMPRESSION_START;
const float OVEREXPOSURE_CROSSTALK = 0.2;
const float PER_CHANNEL_WEIGHT = 0.65;

// A fit of the sRGB power curve, within half an 8-bit step; square roots are cheaper than pow().
vec3 encodeSrgb(vec3 color) {
  vec3 squareRoot = sqrt(color);
  return max(0.84026 * squareRoot + 0.29264 * sqrt(squareRoot) - 0.05795 * color - 0.0756, 0.0);
}

// The identity below COMPRESSION_START, so that finishes keep their colors, then the shoulder of Khronos PBR
// Neutral. It is partly applied per channel, as in a camera: at constant hue, overexposed brown looks pink.
vec3 applyToneMapping(vec3 color) {
  vec4 levels = vec4(color, max(max(color.r, color.g), max(color.b, COMPRESSION_START))); // The peak is in w.
  levels += OVEREXPOSURE_CROSSTALK * max(levels.w - 1.0, 0.0);
  vec4 excess = max(levels - COMPRESSION_START, 0.0);
  vec4 compressed = min(levels, COMPRESSION_START) + HEADROOM * excess / (excess + HEADROOM);
  return mix(levels.rgb * compressed.w / levels.w, compressed.rgb, PER_CHANNEL_WEIGHT);
}

vec3 encodeOutput(vec3 radiance) {
  vec3 color = max(radiance * radianceScale, 0.0);
  return isCapturePass ? sqrt(color) : encodeSrgb(applyToneMapping(color)) + computeDither();
}
`;
