import {D65_WHITE, applyMatrix3, getCameraToSrgb} from '../../color';
import CAMERA_MATRICES from './camera-matrices.json';

function parseMatrix(text) {
  return text.split(' ').map((value) => Number(value) / 10000);
}

function isUsableMatrix(matrix) {
  return matrix?.length === 9 && getCameraToSrgb(matrix).every(Number.isFinite);
}

/** The typical matrix of a maker is the mean of its known cameras. */
function findMatrix({make, model}, matrixKey) {
  const matrices =
    CAMERA_MATRICES[make.split(' ')[0].toLowerCase()] ?? CAMERA_MATRICES.sony;
  const key = Object.keys(matrices).find((names) =>
    names.split(', ').includes(matrixKey ?? model.replace(/^NIKON /, '')),
  );
  if (key) return {xyzToCamera: parseMatrix(matrices[key]), isKnown: true};
  const allMatrices = Object.values(matrices).map(parseMatrix);
  return {
    xyzToCamera: allMatrices[0].map(
      (value, index) =>
        allMatrices.reduce((sum, matrix) => sum + matrix[index], 0) /
        allMatrices.length,
    ),
    isKnown: false,
  };
}

/** Returns `{xyzToCamera, neutral, messages}` for a RawImage. The messages name what was estimated. */
export function resolveSensorColor(rawImage, camera) {
  const {xyzToCamera, isKnown} = isUsableMatrix(rawImage.xyzToCamera)
    ? {xyzToCamera: rawImage.xyzToCamera, isKnown: true}
    : findMatrix(camera, rawImage.matrixKey);
  const hasNeutral =
    rawImage.neutral?.length === 3 &&
    rawImage.neutral.every((value) => value > 0);
  return {
    xyzToCamera,
    neutral: hasNeutral
      ? rawImage.neutral
      : applyMatrix3(xyzToCamera, D65_WHITE),
    messages: [
      !isKnown &&
        `Deckle has no color data for ${camera.model || 'this camera'}, so it uses colors that are typical of its maker.`,
      !hasNeutral &&
        'The camera’s white balance could not be read, so the photo starts at daylight. Set it in Develop.',
    ].filter(Boolean),
  };
}
