import {useState} from 'react';

import {Button, LengthField, Row, SegmentedControl} from '../../../components';
import {MAX_PAGE_SIZE_PX} from '../../../document';
import {Panel, useDocumentUnits, useEditor} from '../../../editor';
import {createBounds} from '../../../geometry';
import {commitCrop, revealAllContent} from './crop-store';
import {useCrop} from './use-crop';

const ANCHOR_LABELS = {
  u: ['Left', 'Center', 'Right'],
  v: ['Top', 'Middle', 'Bottom'],
};

const styles = {
  half: {flex: 1},
};

/** Changes the size of the page without scaling its content. */
export default function CanvasSizePanel() {
  const editor = useEditor();
  const units = useDocumentUnits();
  const {page} = useCrop();
  const [canvas, setCanvas] = useState({
    width: page.width,
    height: page.height,
    u: 0.5,
    v: 0.5,
  });
  const createSetter = (field) => (value) =>
    setCanvas((previous) => ({...previous, [field]: value}));

  function resizeCanvas() {
    const {width, height, u, v} = canvas;
    commitCrop(editor, 'Canvas size', {
      bounds: createBounds(
        u * (page.width - width),
        v * (page.height - height),
        width,
        height,
      ),
    });
    editor.closePanel();
  }

  function showAllContent() {
    revealAllContent(editor);
    editor.closePanel();
  }

  return (
    <Panel title="Canvas size">
      <Row>
        <LengthField
          label="Width"
          {...units}
          min={1}
          max={MAX_PAGE_SIZE_PX}
          value={canvas.width}
          onCommit={createSetter('width')}
          style={styles.half}
        />
        <LengthField
          label="Height"
          {...units}
          min={1}
          max={MAX_PAGE_SIZE_PX}
          value={canvas.height}
          onCommit={createSetter('height')}
          style={styles.half}
        />
      </Row>
      {Object.entries(ANCHOR_LABELS).map(([field, labels]) => (
        <SegmentedControl
          key={field}
          value={canvas[field]}
          options={labels.map((label, index) => ({label, value: index / 2}))}
          onChange={createSetter(field)}
        />
      ))}
      <Row>
        <Button
          label="Show all content"
          variant="flat"
          onPress={showAllContent}
          style={styles.half}
        />
        <Button
          label="Resize"
          variant="primary"
          onPress={resizeCanvas}
          style={styles.half}
        />
      </Row>
    </Panel>
  );
}
