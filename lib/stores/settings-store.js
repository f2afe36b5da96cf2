import {DEFAULT_PRESS_PROFILE, parseColor} from '../color';
import {LINEAR_CURVE_POINTS} from '../geometry';
import {createPersistentStore} from './persistent-store';

export const AUTOSAVE_SECONDS_RANGE = {min: 30, max: 300};

const DEFAULT_SETTINGS = {
  fingerDraws: true,
  hasSeenStylus: false,
  usesStylusPressure: true,
  pressureCurve: LINEAR_CURVE_POINTS,
  isSnappingEnabled: true,
  defaultUnit: 'mm',
  defaultColorMode: 'RGB',
  defaultPressProfile: DEFAULT_PRESS_PROFILE,
  defaultRenderingIntent: 'relative',
  defaultBlackPointCompensation: true,
  autosaveSeconds: 60,
  recentColors: ['#247ba0', '#70c1b3', '#b2dbbf', '#f3ffbd', '#ff1654'].map(
    parseColor,
  ),
};

export function createSettingsStore(keyValueStore) {
  return createPersistentStore(keyValueStore, 'settings', DEFAULT_SETTINGS);
}
