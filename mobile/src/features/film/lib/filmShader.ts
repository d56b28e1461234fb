import { LUMA_WEIGHTS } from './luma';

/** Luma, from 0 to 1, above which a pixel causes halation. */
export const HIGHLIGHT_THRESHOLD = 0.7;

/**
 * The film look, in SkSL. Colours are sRGB-encoded, from 0 to 1.
 * All arithmetic is `float`: `half` has 11 bits on phone GPUs, which breaks the grain hash.
 */
export const FILM_SHADER_SOURCE = `
uniform shader photo;
uniform shader blurredHighlights;
uniform float2 imageSize;
uniform float highlightMapScale;
uniform float grainSeed;

const float3 LUMA_WEIGHTS = float3(${LUMA_WEIGHTS.join(', ')});
const float HIGHLIGHT_THRESHOLD = ${HIGHLIGHT_THRESHOLD};
const float3 HALATION_COLOR = float3(1, 0.3, 0.08);
// Keeps a dark subject against a bright sky from turning entirely red.
const float HALATION_COMPRESSION = 3;

const float VIGNETTE_CORNER_LOSS = 0.135;

const float OLIVE_RED_GAIN = 0.42;
const float OLIVE_GREEN_LOSS = 0.14;
const float CYAN_GREEN_LOSS = 0.07;
const float CHROMA_GAIN = 0.89;
const float CHROMA_COMPRESSION = 0.3;

const float3 BLACK_POINT = float3(19, 20, 21) / 255;
const float3 WHITE_POINT = float3(252, 245, 235) / 255;
const float3 MIDTONE_LIFT = float3(10, 3.5, -1) / 255;
const float S_CURVE_WEIGHT = 0.5;

const float GRAIN_CELLS_PER_LONG_EDGE = 1200;
const float GRAIN_AMPLITUDE = 0.04;
const float GRAIN_MIN_WEIGHT = 0.12;
// Rotating the cell grid by 30 degrees keeps it from forming a moire with the pixel grid.
const float2x2 GRAIN_ROTATION = float2x2(0.866, 0.5, -0.5, 0.866);
const float3 HASH_FREQUENCIES = float3(0.1379, 0.1123, 0.0917);
const float HASH_OFFSET = 27.61;

// Subtracting the pixel's own highlight leaves only light from its neighbours,
// so an evenly bright area keeps its colour.
float3 addHalation(float3 color, float2 position) {
  float highlight = saturate((dot(color, LUMA_WEIGHTS) - HIGHLIGHT_THRESHOLD) / (1 - HIGHLIGHT_THRESHOLD));
  float halation = saturate(blurredHighlights.eval(position * highlightMapScale).r - highlight);
  return color + (1 - color) * HALATION_COLOR * (halation / (1 + HALATION_COMPRESSION * halation));
}

float3 addVignette(float3 color, float2 position) {
  float2 offset = position / imageSize - 0.5;
  float squaredRadius = 2 * dot(offset, offset);
  return color * (1 - VIGNETTE_CORNER_LOSS * squaredRadius * sqrt(squaredRadius));
}

// Cyan loses green so that the warm highlights do not turn a pale sky mint.
float3 adjustChroma(float3 color) {
  float greenExcess = saturate(color.g - max(color.r, color.b));
  float cyanExcess = saturate(min(color.g, color.b) - color.r);
  color.r += OLIVE_RED_GAIN * greenExcess;
  color.g -= OLIVE_GREEN_LOSS * greenExcess + CYAN_GREEN_LOSS * cyanExcess;
  float luma = dot(color, LUMA_WEIGHTS);
  float3 chroma = color - luma;
  return saturate(luma + chroma * (CHROMA_GAIN / (1 + CHROMA_COMPRESSION * dot(chroma, chroma))));
}

float3 applyToneCurve(float3 color) {
  float3 midtoneWeight = color * (1 - color);
  float3 sCurve = color + S_CURVE_WEIGHT * midtoneWeight * (2 * color - 1);
  return mix(BLACK_POINT, WHITE_POINT, sCurve) + 4 * MIDTONE_LIFT * midtoneWeight;
}

// Returns a value from -1 to 1 with a triangular distribution.
float getCellNoise(float2 cell) {
  float3 hash = fract(float3(cell, cell.x + grainSeed) * HASH_FREQUENCIES);
  hash += dot(hash, hash.yzx + HASH_OFFSET);
  float2 samples = fract((hash.xx + hash.yz) * hash.zy);
  return samples.x - samples.y;
}

float3 addGrain(float3 color, float2 position) {
  float cellsPerPixel = min(1, GRAIN_CELLS_PER_LONG_EDGE / max(imageSize.x, imageSize.y));
  float noise = getCellNoise(floor(GRAIN_ROTATION * position * cellsPerPixel));
  float luma = dot(color, LUMA_WEIGHTS);
  return color + noise * GRAIN_AMPLITUDE * mix(GRAIN_MIN_WEIGHT, 1, 4 * luma * (1 - luma));
}

half4 main(float2 position) {
  float3 color = photo.eval(position).rgb;
  color = addHalation(color, position);
  color = addVignette(color, position);
  color = adjustChroma(color);
  color = applyToneCurve(color);
  color = addGrain(color, position);
  return half4(saturate(color), 1);
}
`;
