import {transformPoint} from '../geometry';

/** The fields of one sample, in their order in a stroke's Float32Array. */
const SAMPLE_FIELDS = [
  'x',
  'y',
  'pressure',
  'tiltDeg',
  'azimuthDeg',
  'rollDeg',
  't',
];
export const SAMPLE_STRIDE = SAMPLE_FIELDS.length;

export function packStrokePoints(points) {
  const samples = new Float32Array(points.length * SAMPLE_STRIDE);
  points.forEach((point, pointIndex) => {
    SAMPLE_FIELDS.forEach((field, fieldIndex) => {
      samples[pointIndex * SAMPLE_STRIDE + fieldIndex] = point[field];
    });
  });
  return samples;
}

/** Returns the samples of a stroke as objects, under its `transform` if it has one. */
export function getStrokePoints({samples, transform}) {
  const points = [];
  for (let offset = 0; offset < samples.length; offset += SAMPLE_STRIDE) {
    points.push({
      x: samples[offset],
      y: samples[offset + 1],
      pressure: samples[offset + 2],
      tiltDeg: samples[offset + 3],
      azimuthDeg: samples[offset + 4],
      rollDeg: samples[offset + 5],
      t: samples[offset + 6],
    });
  }
  return transform
    ? points.map((point) => ({...point, ...transformPoint(transform, point)}))
    : points;
}
