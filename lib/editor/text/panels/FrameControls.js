import {
  Button,
  LengthField,
  NumberField,
  Section,
  SliderField,
  SwitchField,
} from '../../../components';
import {getFrameStory, updateTextFrame} from '../../../document';
import {
  createTranslation,
  multiplyMatrices,
  reverseSubpath,
  toRect,
} from '../../../geometry';
import {UserError} from '../../../runtime';
import {getTextColumns, getTextPathLength} from '../../../text';
import {
  createEditHandlers,
  useDocumentUnits,
  useEditor,
} from '../../editor-context';
import {useFrameLayout} from '../text-hooks';
import FieldGrid from './FieldGrid';
import SelectField from './SelectField';

const MAX_COLUMN_COUNT = 20;
const SIZING_OPTIONS = [
  {value: 'fixed', label: 'Fixed frame'},
  {value: 'autoHeight', label: 'Height fits text'},
  {value: 'auto', label: 'Headline'},
];
const VERTICAL_OPTIONS = [
  {value: 'top', label: 'Top'},
  {value: 'center', label: 'Middle'},
  {value: 'bottom', label: 'Bottom'},
];
const INSET_LABELS = {
  top: 'Top',
  bottom: 'Bottom',
  left: 'Left',
  right: 'Right',
};
const ANCHOR_RATIOS = {left: 0, center: 0.5, right: 1};

/** The origin of a headline is on its baseline, and that of a frame at its corner. The text stays in place. */
function setSizing(draft, {frame, layout, alignment, sizing}) {
  const {x, y, width, height} = toRect(layout.box);
  const [line] = layout.lines;
  const origin =
    sizing === 'auto' && line
      ? {
          x:
            line.x +
            line.width * (ANCHOR_RATIOS[alignment] ?? Number(line.isRtl)),
          y: line.baseline,
        }
      : {x, y};
  const plainFrame = frame.params.sizing === 'auto' && {
    insets: {top: 0, right: 0, bottom: 0, left: 0},
  };
  updateTextFrame(draft, {
    layerId: frame.id,
    sizing,
    width: Math.max(width, line?.leading ?? 1),
    height,
    columnCount: 1,
    ...plainFrame,
  });
  draft.layers.get(frame.id).transform = multiplyMatrices(
    frame.transform,
    createTranslation(origin.x, origin.y),
  );
}

function PathControls({
  frame: {
    id: layerId,
    params: {path},
  },
}) {
  const editor = useEditor();
  const length = getTextPathLength(path.subpath);
  const updatePath = (draft, fields) =>
    updateTextFrame(draft, {layerId, path: {...path, ...fields}});
  return (
    <Section>
      <SliderField
        label="Start on path"
        unit="%"
        min={-100}
        max={100}
        value={(100 * path.startOffset) / length}
        {...createEditHandlers(editor, 'Move along path', (draft, percent) =>
          updatePath(draft, {startOffset: (percent * length) / 100}),
        )}
      />
      <Button
        variant="flat"
        icon="swap-vertical"
        label="Flip to the other side"
        onPress={() =>
          editor.execute('Flip text', (draft) =>
            updatePath(draft, {subpath: reverseSubpath(path.subpath)}),
          )
        }
      />
    </Section>
  );
}

export default function FrameControls({selectedText: {frame, format, scale}}) {
  const editor = useEditor();
  const units = useDocumentUnits();
  const layout = useFrameLayout(frame.id);
  const {
    sizing,
    path,
    columnCount,
    columnGutter,
    insets,
    verticalAlignment,
    ignoresWrap,
  } = frame.params;
  if (path) return <PathControls frame={frame} />;

  const updateFrame = (params) =>
    editor.execute('Text frame', (draft) => {
      const [column] = getTextColumns({...frame.params, ...params});
      if (column.maxX <= column.minX || column.maxY <= column.minY)
        throw new UserError('These insets and gutters leave no room for text.');
      updateTextFrame(draft, {layerId: frame.id, ...params});
    });
  const changeSizing = (value) =>
    layout &&
    value !== sizing &&
    editor.execute('Text frame', (draft) =>
      setSizing(draft, {
        frame,
        layout,
        alignment: format.alignment,
        sizing: value,
      }),
    );
  const isLinked =
    getFrameStory(editor.getDocument(), frame.id).frameIds.length > 1;
  return (
    <Section>
      {!isLinked && (
        <SelectField
          label="Sizing"
          value={sizing}
          options={SIZING_OPTIONS}
          onChange={changeSizing}
        />
      )}
      {sizing === 'fixed' && (
        <>
          <FieldGrid>
            <NumberField
              label="Columns"
              min={1}
              max={MAX_COLUMN_COUNT}
              value={columnCount}
              onCommit={(count) =>
                updateFrame({columnCount: Math.round(count)})
              }
            />
            <LengthField
              {...units}
              label="Gutter"
              min={0}
              value={columnGutter * scale}
              onCommit={(length) => updateFrame({columnGutter: length / scale})}
            />
          </FieldGrid>
          <SelectField
            label="Vertical position"
            value={verticalAlignment}
            options={VERTICAL_OPTIONS}
            onChange={(value) => updateFrame({verticalAlignment: value})}
          />
        </>
      )}
      {sizing !== 'auto' && (
        <Section title="Insets">
          <FieldGrid>
            {Object.entries(INSET_LABELS).map(([side, label]) => (
              <LengthField
                key={side}
                {...units}
                label={label}
                min={0}
                value={insets[side] * scale}
                onCommit={(length) =>
                  updateFrame({insets: {...insets, [side]: length / scale}})
                }
              />
            ))}
          </FieldGrid>
          <SwitchField
            label="Ignore text wrap"
            value={ignoresWrap}
            onChange={(value) => updateFrame({ignoresWrap: value})}
          />
        </Section>
      )}
    </Section>
  );
}
