import {Portal} from 'react-native-paper';

import {EmptyState, ProgressView, Screen} from '../../components';
import {EditorContext} from '../../editor';
import Workspace from './Workspace';
import {useOpenEditor} from './use-open-editor';

/** `layerId` is a layer to select once the document is open. */
export default function EditorScreen({documentId, layerId, isActive}) {
  const {editor, errorMessage} = useOpenEditor(documentId, layerId);
  if (!editor) {
    return (
      <Screen title="">
        {errorMessage ? (
          <EmptyState
            icon="file-alert-outline"
            title="Could not open this document"
            message={errorMessage}
          />
        ) : (
          <ProgressView label="Opening" />
        )}
      </Screen>
    );
  }
  // The editor has its own portal host, so that its dialogs and menus can read its context.
  return (
    <EditorContext value={editor}>
      <Portal.Host>
        <Workspace isActive={isActive} />
      </Portal.Host>
    </EditorContext>
  );
}
