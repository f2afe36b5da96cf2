import {Button, ReportList} from '../../components';
import {Panel, useEditor, useEditorState} from '../../editor';
import {MissingFontsPanel} from '../../editor/text';
import {listMissingFonts} from '../../text';

export default function ImportReportPanel() {
  const editor = useEditor();
  const document = useEditorState((state) => state.document);
  const {importReport, layers} = document;
  return (
    <Panel title="Import report">
      {listMissingFonts(document, editor.services).length > 0 && (
        <Button
          variant="flat"
          icon="format-font"
          label="Choose font substitutes"
          onPress={() => editor.openPanel(MissingFontsPanel)}
        />
      )}
      <ReportList
        report={importReport}
        layers={layers}
        onSelectLayer={(layerId) => editor.revealLayer(layerId)}
      />
    </Panel>
  );
}
