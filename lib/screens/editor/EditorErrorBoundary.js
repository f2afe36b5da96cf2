import {ErrorBoundary} from 'react-error-boundary';

import {Button, ErrorNotice} from '../../components';
import {useEditor, useEditorState} from '../../editor';

function ErrorFallback({resetErrorBoundary}) {
  const editor = useEditor();

  function resetControls() {
    editor.store.setState({panel: null, dialog: null});
    resetErrorBoundary();
  }

  return (
    <ErrorNotice message="These controls stopped working. Your document is not affected.">
      <Button label="Continue" onPress={resetControls} />
    </ErrorNotice>
  );
}

/** Keeps a rendering error in `children` from the rest of the editor, and saves the document. */
export default function EditorErrorBoundary({children}) {
  const editor = useEditor();
  const resetKeys = useEditorState(
    ({panel, toolDefinition, selectedLayerIds}) => [
      panel,
      toolDefinition,
      selectedLayerIds,
    ],
  );

  function saveDocument() {
    editor.cancelPreview();
    editor.persistence.saveNow();
  }

  return (
    <ErrorBoundary
      FallbackComponent={ErrorFallback}
      resetKeys={resetKeys}
      onError={saveDocument}>
      {children}
    </ErrorBoundary>
  );
}
