import {readBlendMode} from '../records';
import {MESSAGES} from './messages';
import {listLayerStyles} from './read-effects';

// In these modes, Photoshop's fill opacity weakens the blend instead of fading its result.
const FILL_SENSITIVE_MODES = [
  'colorBurn',
  'linearBurn',
  'colorDodge',
  'linearDodge',
  'vividLight',
  'linearLight',
  'hardMix',
  'difference',
];

function hasBlendRanges({blendingRanges}) {
  if (!blendingRanges) return false;
  const {
    compositeGrayBlendSource,
    compositeGraphBlendDestinationRange,
    ranges,
  } = blendingRanges;
  return [
    compositeGrayBlendSource,
    compositeGraphBlendDestinationRange,
    ...ranges.flatMap(Object.values),
  ].some((range) => range.join() !== '0,0,255,255');
}

/** Reports each way in which Deckle composites a layer differently from Photoshop. */
export function reportBlending({addReportEntry, blendsInSrgb}, record) {
  const hasEffects = listLayerStyles(record).some(({enabled}) => enabled);
  const options = {
    'Blend If': hasBlendRanges(record),
    Knockout: record.knockout,
    Channels: record.channelBlendingRestrictions?.length > 0,
    'Blend Clipped Layers as Group': record.blendClippendElements === false,
    'Mask Hides Effects':
      hasEffects &&
      (record.layerMaskAsGlobalMask || record.vectorMaskAsGlobalMask),
  };
  Object.keys(options)
    .filter((label) => options[label])
    .forEach((label) => addReportEntry(MESSAGES.blendingOption(label)));
  const blendMode = readBlendMode(record.blendMode);
  if (!blendsInSrgb && (record.adjustment || blendMode !== 'normal'))
    addReportEntry(MESSAGES.blendingSpace);
  if (record.fillOpacity < 1 && FILL_SENSITIVE_MODES.includes(blendMode))
    addReportEntry(MESSAGES.fillBlending);
}
