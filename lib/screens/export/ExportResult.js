import {
  Button,
  EmptyState,
  ErrorNotice,
  ReportList,
  useCancellableTask,
} from '../../components';
import {formatByteSize} from '../../runtime';
import {useApp, useShowMessage} from '../../stores';

/** Offers the file from exportFile for saving or sharing, with what had to be converted. */
export default function ExportResult({exportedFile, document, onSelectLayer}) {
  const {fileSharing} = useApp().services;
  const showMessage = useShowMessage();
  const {startTask, errorMessage} = useCancellableTask(
    'The file could not be sent there. Try another location.',
  );

  async function saveFile() {
    if (await startTask(() => fileSharing.saveFile(exportedFile))) {
      showMessage(`Saved ${exportedFile.fileName}`);
    }
  }

  return (
    <>
      {errorMessage && <ErrorNotice message={errorMessage} />}
      <EmptyState
        icon="check-circle-outline"
        title={exportedFile.fileName}
        message={`${formatByteSize(exportedFile.byteSize)}, ready to save or share`}>
        <Button
          icon="share-variant-outline"
          label="Share"
          onPress={() => startTask(() => fileSharing.shareFile(exportedFile))}
        />
        <Button
          icon="content-save-outline"
          label="Save"
          variant="primary"
          onPress={saveFile}
        />
      </EmptyState>
      <ReportList
        report={exportedFile.report}
        layers={document.layers}
        onSelectLayer={onSelectLayer}
      />
    </>
  );
}
