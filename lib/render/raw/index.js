import {convertNeutralToTemperature} from '../../color';
import {invertMatrix, orientImage, transformPoint} from '../../geometry';
import {findSensorPoint, getLensCorrection} from './finishing-shaders';
import {createSensorLoader} from './sensor-cache';

export {writeSensorCache} from './sensor-cache';

const USABLE_LEVELS = {min: 0.0005, max: 0.95};

/** Resolves to the white balance that makes a point of a RAW layer gray. Null if it is clipped or black. */
export async function measureWhiteBalance(context, {params}, point) {
  const asset = context.document.assets.get(params.assetId);
  const {sensor} = asset;
  const unrotatedPoint = transformPoint(
    invertMatrix(orientImage(sensor, sensor.orientation).matrix),
    point,
  );
  const sensorPoint = findSensorPoint(
    sensor,
    getLensCorrection(sensor, params.settings),
    unrotatedPoint,
  );
  const color = await context
    .getResource(createSensorLoader)
    .readColor(asset, sensorPoint);
  return color.every(
    (level) => level > USABLE_LEVELS.min && level < USABLE_LEVELS.max,
  )
    ? convertNeutralToTemperature(sensor.xyzToCamera, color)
    : null;
}
