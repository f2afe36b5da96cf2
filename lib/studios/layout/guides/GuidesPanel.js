import {useStore} from 'zustand';

import {Button, LengthField, SwitchField} from '../../../components';
import {MAX_PAGE_SIZE_PX} from '../../../document';
import {Panel, useEditor, useEditorState} from '../../../editor';
import {FieldGrid} from '../../../editor/text';
import {deleteGuides} from './guide-actions';
import {createLayoutViewStore} from './guide-store';

export default function GuidesPanel() {
  const editor = useEditor();
  const [{grid, baselineGrid, guides, unit, dpi}, activePageId] =
    useEditorState((state) => [state.document, state.activePageId]);
  const viewStore = editor.app.getResource(createLayoutViewStore);
  const {showsRulers, showsMargins} = useStore(viewStore);
  const guideIds = [...guides.values()]
    .filter(({pageId}) => pageId === activePageId)
    .map(({id}) => id);
  const updateGrid = (fields) =>
    editor.execute('Grid', (draft) => Object.assign(draft.grid, fields));
  const updateBaselineGrid = (fields) =>
    editor.execute('Baseline grid', (draft) =>
      Object.assign(draft.baselineGrid, fields),
    );
  const typeUnits = {
    unit: unit === 'px' ? 'px' : 'pt',
    dpi,
    max: MAX_PAGE_SIZE_PX,
  };

  function updateView(fields) {
    viewStore.setState(fields);
    editor.requestFrame();
  }

  return (
    <Panel title="Guides and grids">
      <SwitchField
        label="Rulers"
        description="Drag a guide out of a ruler."
        value={showsRulers}
        onChange={(value) => updateView({showsRulers: value})}
      />
      <SwitchField
        label="Margins, columns and bleed"
        description="Change them in Pages, under Setup."
        value={showsMargins}
        onChange={(value) => updateView({showsMargins: value})}
      />
      <SwitchField
        label="Document grid"
        value={grid.isVisible}
        onChange={(isVisible) => updateGrid({isVisible})}
      />
      <LengthField
        unit={unit}
        dpi={dpi}
        label="Grid spacing"
        min={1}
        max={MAX_PAGE_SIZE_PX}
        value={grid.spacing}
        onCommit={(spacing) => updateGrid({spacing})}
      />
      <SwitchField
        label="Baseline grid"
        value={baselineGrid.isVisible}
        onChange={(isVisible) => updateBaselineGrid({isVisible})}
      />
      <FieldGrid>
        <LengthField
          {...typeUnits}
          label="Start"
          min={0}
          value={baselineGrid.start}
          onCommit={(start) => updateBaselineGrid({start})}
        />
        <LengthField
          {...typeUnits}
          label="Every"
          min={1}
          value={baselineGrid.spacing}
          onCommit={(spacing) => updateBaselineGrid({spacing})}
        />
      </FieldGrid>
      <Button
        variant="flat"
        icon="trash-can-outline"
        label="Delete this page’s guides"
        disabled={guideIds.length === 0}
        onPress={() => deleteGuides(editor, guideIds)}
      />
    </Panel>
  );
}
