import {ReportList} from '../../components';
import {Panel, useEditor, useEditorState} from '../../editor';

export default function ImportReportPanel() {
  const editor = useEditor();
  const {importReport, layers} = useEditorState((state) => state.document);
  return (
    <Panel title="Import report">
      <ReportList
        report={importReport}
        layers={layers}
        onSelectLayer={(layerId) => editor.revealLayer(layerId)}
      />
    </Panel>
  );
}
