"""Print a PSD's layer tree as JSON, with its stored composite and that of psd-tools."""

import json
import sys

from PIL import Image
from psd_tools import PSDImage


def describe_layer(layer):
    return {
        "name": layer.name,
        "kind": layer.kind,
        "visible": layer.visible,
        "blendMode": layer.blend_mode.name,
        "hasMask": layer.has_mask(),
        "effects": [effect.name for effect in layer.effects],
        "text": layer.text if layer.kind == "type" else None,
        "children": [describe_layer(child) for child in layer] if layer.is_group() else None,
    }


def list_levels_on_white(image):
    paper = Image.new("RGBA", image.size, "white")
    return list(Image.alpha_composite(paper, image.convert("RGBA")).tobytes())


psd = PSDImage.open(sys.argv[1])
description = {
    "colorMode": psd.color_mode.name,
    "layers": [describe_layer(layer) for layer in psd],
    "storedPixels": list_levels_on_white(psd.topil()),
    "renderedPixels": list_levels_on_white(psd.composite(ignore_preview=True)),
    "redrawnPixels": list_levels_on_white(psd.composite(force=True)),
}
print(json.dumps(description))
