import {createBounds} from '../../geometry';
import {drawImageAsset} from '../images';
import {rawLayerType} from '../raw/raw-layer';
import {imageFrameLayerType} from './image-frame';

export const imageLayerType = {
  kinds: {frame: imageFrameLayerType, raw: rawLayerType},
  getBounds(layer, {document}) {
    const {width, height} = document.assets.get(layer.params.assetId);
    return createBounds(0, 0, width, height);
  },
  draw(canvas, layer, view) {
    return drawImageAsset(
      canvas,
      view.context.document.assets.get(layer.params.assetId),
      view,
    );
  },
};
