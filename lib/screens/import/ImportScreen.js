import {useEffect, useRef, useState} from 'react';

import {
  Button,
  EmptyState,
  ErrorNotice,
  Label,
  ProgressView,
  ReportList,
  Screen,
  useCancellableTask,
  useImportQuestions,
} from '../../components';
import {IMPORT_FORMATS, importFile} from '../../formats';
import {useApp, useRouter} from '../../stores';
import ImportPreview from './ImportPreview';

const FORMAT_LIST = IMPORT_FORMATS.map(({label}) => label).join(', ');

/** With `file`, which another app opened in Deckle, the import starts at once. */
export default function ImportScreen({file: incomingFile}) {
  const {services, repository} = useApp();
  const {replaceRoute} = useRouter();
  const {startTask, cancelTask, isRunning, progress, errorMessage} =
    useCancellableTask(
      'The file could not be imported. Check your free storage and try again.',
    );
  const {askQuestion, questionDialog} = useImportQuestions();
  const [fileName, setFileName] = useState(null);
  const [preview, setPreview] = useState(null);
  const [importedDocument, setImportedDocument] = useState(null);
  const openDocument = (document, layerId) =>
    replaceRoute('editor', {documentId: document.id, layerId});

  async function importFrom(pickFile) {
    setFileName(null);
    setPreview(null);
    const document = await startTask(async (request) => {
      const file = await pickFile();
      setFileName(file?.name);
      return (
        file &&
        importFile({
          ...request,
          services,
          repository,
          file,
          onPreview: setPreview,
          askQuestion,
        })
      );
    });
    if (document?.importReport.length === 0) openDocument(document);
    else setImportedDocument(document);
  }

  const importIncomingFile = useRef(
    () => incomingFile && importFrom(() => incomingFile),
  );
  useEffect(() => {
    importIncomingFile.current();
  }, []);

  if (importedDocument) {
    return (
      <Screen
        title="Import report"
        footer={
          <Button
            label="Open"
            variant="primary"
            onPress={() => openDocument(importedDocument)}
          />
        }>
        <Label>
          “{fileName}” was imported with these changes. The original file is
          unchanged.
        </Label>
        <ReportList
          report={importedDocument.importReport}
          layers={importedDocument.layers}
          onSelectLayer={(layerId) => openDocument(importedDocument, layerId)}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Import">
      {questionDialog}
      {errorMessage && <ErrorNotice message={errorMessage} />}
      {isRunning && preview && <ImportPreview preview={preview} />}
      {isRunning && fileName ? (
        <ProgressView
          label={`Importing ${fileName}`}
          progress={progress}
          onCancel={cancelTask}
        />
      ) : (
        <EmptyState
          icon="tray-arrow-down"
          title={errorMessage ? 'Try another file' : 'Bring in your work'}
          message={`Deckle opens ${FORMAT_LIST}. It works on a copy, so your original never changes.`}>
          <Button
            icon="image-multiple-outline"
            label="Photo library"
            onPress={() => importFrom(services.photoPicker.pickPhoto)}
          />
          <Button
            icon="file-outline"
            label="Choose a file"
            variant="primary"
            onPress={() => importFrom(services.filePicker.pickFile)}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
