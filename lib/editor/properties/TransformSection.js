import {
  LengthField,
  MenuButton,
  NumberField,
  Row,
  Section,
} from '../../components';
import {MAX_PAGE_SIZE_PX, locatePage, transformLayers} from '../../document';
import {
  applyAboutPivot,
  createRotation,
  createTranslation,
  toDegrees,
  toRadians,
  toRect,
  transformBounds,
} from '../../geometry';
import {useEditor, useEditorState} from '../editor-context';
import {
  getArrangeItems,
  getBoxCenter,
  getSelectionBox,
  scaleSelection,
} from '../selection';

const MAX_LENGTH = 2 * MAX_PAGE_SIZE_PX;

const styles = {
  row: {alignItems: 'flex-start'},
  field: {flexBasis: 0},
};

/** The position, size and rotation of the selection, relative to its page. */
export default function TransformSection({layers}) {
  const editor = useEditor();
  const document = useEditorState((state) => state.document);
  const box = getSelectionBox(editor);
  if (!box) return null;

  const {bounds, matrix, layerIds} = box;
  const {minX, minY} = transformBounds(matrix, bounds);
  const x = minX - locatePage(document, layers[0].pageId).x;
  const width = toRect(bounds).width * Math.hypot(matrix[0], matrix[1]);
  const height = toRect(bounds).height * Math.hypot(matrix[2], matrix[3]);
  const rotationDeg = toDegrees(Math.atan2(matrix[1], matrix[0]));

  const applyMatrix = (action, change) =>
    editor.execute(action, (draft) =>
      transformLayers(draft, {layerIds, matrix: change}),
    );
  function resizeBy(scaleX, scaleY) {
    // A straight line has no height to scale.
    if (!Number.isFinite(scaleX * scaleY)) return;
    editor.execute('Resize', (draft) =>
      scaleSelection(draft, {
        studios: editor.studios,
        box,
        scaleX,
        scaleY,
        pivot: {x: bounds.minX, y: bounds.minY},
      }),
    );
  }

  const lengthProps = {
    unit: document.unit,
    dpi: document.dpi,
    min: -MAX_LENGTH,
    max: MAX_LENGTH,
    style: styles.field,
  };
  return (
    <Section>
      <Row style={styles.row}>
        <LengthField
          {...lengthProps}
          label="X"
          value={x}
          onCommit={(value) =>
            applyMatrix('Move', createTranslation(value - x, 0))
          }
        />
        <LengthField
          {...lengthProps}
          label="Y"
          value={minY}
          onCommit={(value) =>
            applyMatrix('Move', createTranslation(0, value - minY))
          }
        />
      </Row>
      <Row style={styles.row}>
        <LengthField
          {...lengthProps}
          label="W"
          min={1}
          value={width}
          onCommit={(value) => resizeBy(value / width, 1)}
        />
        <LengthField
          {...lengthProps}
          label="H"
          min={1}
          value={height}
          onCommit={(value) => resizeBy(1, value / height)}
        />
      </Row>
      <Row style={styles.row}>
        <NumberField
          label="Rotation"
          unit="°"
          min={-360}
          max={360}
          value={rotationDeg}
          onCommit={(value) =>
            applyMatrix(
              'Rotate',
              applyAboutPivot(
                createRotation(toRadians(value - rotationDeg)),
                getBoxCenter(box),
              ),
            )
          }
        />
        <MenuButton
          icon="align-horizontal-left"
          label="Align and flip"
          getItems={() => getArrangeItems(editor)}
        />
      </Row>
    </Section>
  );
}
