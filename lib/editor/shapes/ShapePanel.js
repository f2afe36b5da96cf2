import {useStore} from 'zustand';

import {Label, Section} from '../../components';
import {isLayerLocked} from '../../document';
import {SHAPES} from '../../geometry';
import {useEditor, useSelectedLayers} from '../editor-context';
import Panel from '../panels/Panel';
import ShapeFields from './ShapeFields';
import {createDrawingOptionsStore} from './drawing-options';

/** The parameters of the shape that the tool draws next, and of the selected shapes of that kind. */
export default function ShapePanel() {
  const editor = useEditor();
  const kind = useStore(
    editor.getResource(createDrawingOptionsStore),
    ({shapeKind}) => shapeKind,
  );
  const layers = useSelectedLayers().filter(
    ({id, type, params}) =>
      type === 'vector' &&
      params.kind === kind &&
      !isLayerLocked(editor.getDocument(), id),
  );
  const {label, defaults} = SHAPES[kind];
  return (
    <Panel title={label}>
      <Section>
        <ShapeFields kind={kind} layers={layers} />
        {Object.keys(defaults).length === 0 && (
          <Label variant="caption">
            This shape has no settings. Drag on the page to draw it.
          </Label>
        )}
      </Section>
    </Panel>
  );
}
