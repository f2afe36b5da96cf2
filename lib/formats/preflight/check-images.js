import {IDENTITY_MATRIX, multiplyMatrices} from '../../geometry';
import {getItemMatrix} from '../../render';

const MIN_PRINT_PPI = 200;

export function checkImages({document}, item, inkLimit) {
  const {
    assetId,
    baseAssetId,
    originalAssetId,
    fallbackAssetId,
    contentTransform,
    fallbackTransform,
    missingLinkName,
  } = item.layer.params;
  if (missingLinkName)
    return [
      `The image “${missingLinkName}” is missing. Place it in its frame again.`,
    ];
  const asset = document.assets.get(
    assetId ?? baseAssetId ?? originalAssetId ?? fallbackAssetId,
  );
  if (!asset) return [];
  const [a, b, c, d] = multiplyMatrices(
    getItemMatrix(item),
    contentTransform ?? fallbackTransform ?? IDENTITY_MATRIX,
  );
  const ppi = Math.round(
    document.dpi / Math.max(Math.hypot(a, b), Math.hypot(c, d)),
  );
  return [
    ppi < MIN_PRINT_PPI &&
      `An image has only ${ppi} ppi and will print soft. Make it smaller, or use one that gives at least ${MIN_PRINT_PPI} ppi.`,
    asset.inkCoverage > inkLimit &&
      `An image uses up to ${asset.inkCoverage}% ink, over this profile’s limit of ${inkLimit}%. Place an RGB version of it.`,
  ].filter(Boolean);
}
