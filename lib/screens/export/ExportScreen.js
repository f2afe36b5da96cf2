import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {
  Button,
  ErrorNotice,
  ProgressView,
  Screen,
  useCancellableTask,
} from '../../components';
import {DEFAULT_EXPORT_OPTIONS, exportFile} from '../../formats';
import {useRouter} from '../../stores';
import ExportForm from './ExportForm';
import ExportResult from './ExportResult';
import {createExportFormSchema} from './export-form-schema';

export default function ExportScreen({editor}) {
  const {services, assetStore} = editor;
  const document = editor.getDocument();
  const {popRoute} = useRouter();
  const {startTask, cancelTask, isRunning, progress, errorMessage} =
    useCancellableTask(
      'The export failed. Check your free storage and try again.',
    );
  const [exportedFile, setExportedFile] = useState(null);
  const form = useForm({
    resolver: zodResolver(createExportFormSchema(document.pages.length)),
    defaultValues: {
      ...DEFAULT_EXPORT_OPTIONS,
      pageFrom: '1',
      pageTo: String(document.pages.length),
    },
  });

  async function startExport(options) {
    setExportedFile(
      await startTask((request) =>
        exportFile({...request, services, document, assetStore, options}),
      ),
    );
  }

  function showLayer(layerId) {
    editor.revealLayer(layerId);
    popRoute();
  }

  if (exportedFile || isRunning) {
    return (
      <Screen title="Export">
        {isRunning ? (
          <ProgressView
            label={`Exporting ${document.name}`}
            progress={progress}
            onCancel={cancelTask}
          />
        ) : (
          <ExportResult
            exportedFile={exportedFile}
            document={document}
            onSelectLayer={showLayer}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title="Export"
      footer={
        <Button
          label="Export"
          variant="primary"
          onPress={form.handleSubmit(startExport)}
        />
      }>
      {errorMessage && <ErrorNotice message={errorMessage} />}
      <ExportForm form={form} document={document} />
    </Screen>
  );
}
