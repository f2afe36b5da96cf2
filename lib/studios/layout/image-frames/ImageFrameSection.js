import {
  Button,
  ErrorNotice,
  Label,
  Section,
  SliderField,
} from '../../../components';
import {
  getEffectivePpi,
  getFittedTransform,
  scaleFrameImage,
} from '../../../document';
import {createEditHandlers, useEditor, useEditorState} from '../../../editor';
import {FieldGrid} from '../../../editor/text';
import {getMatrixScale} from '../../../geometry';
import {getFittingItems, getImageSourceItems} from './image-frame-actions';

const MIN_PRINT_PPI = 200;

function ImageControls({layer: {id: layerId, params, payload}, document}) {
  const editor = useEditor();
  const asset = document.assets.get(params.assetId);
  const ppi = Math.round(getEffectivePpi(document, layerId));
  const percent =
    (100 * getMatrixScale(params.contentTransform)) /
    getMatrixScale(getFittedTransform(payload.subpaths, asset, 'fill'));
  return (
    <>
      <Label>
        {asset.width} × {asset.height} px at {ppi} ppi
      </Label>
      {document.unit !== 'px' && ppi < MIN_PRINT_PPI && (
        <Label variant="caption" color="error">
          This may look blurry in print. Make the image smaller, or choose a
          larger file.
        </Label>
      )}
      <SliderField
        label="Image scale"
        unit="%"
        min={10}
        max={500}
        value={percent}
        {...createEditHandlers(editor, 'Scale image', (draft, value) =>
          scaleFrameImage(draft, {layerId, factor: value / percent}),
        )}
      />
    </>
  );
}

export default function ImageFrameSection({layers: [layer]}) {
  const editor = useEditor();
  const document = useEditorState((state) => state.document);
  const {assetId, missingLinkName} = layer.params;
  const items = [
    ...(assetId ? getFittingItems(editor, layer.id) : []),
    ...getImageSourceItems(editor, layer.id),
  ];
  return (
    <Section title="Image frame">
      {missingLinkName && (
        <ErrorNotice
          message={`“${missingLinkName}” was not in the imported file. Choose it below.`}
        />
      )}
      {assetId && <ImageControls layer={layer} document={document} />}
      <FieldGrid>
        {items.map((item) => (
          <Button key={item.label} variant="flat" {...item} />
        ))}
      </FieldGrid>
    </Section>
  );
}
