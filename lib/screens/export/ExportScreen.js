import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo} from 'react';
import {useForm} from 'react-hook-form';

import {Button, ErrorNotice, ProgressView, Screen} from '../../components';
import {getDefaultExportOptions} from '../../formats';
import {useRouter} from '../../stores';
import ExportForm from './ExportForm';
import ExportResult from './ExportResult';
import PreflightScreen from './PreflightScreen';
import {createExportFormSchema, toFormValues} from './export-form-schema';
import {useExport} from './use-export';

export default function ExportScreen({editor}) {
  const document = editor.getDocument();
  const {popRoute} = useRouter();
  const {
    startExport,
    cancelTask,
    closeResult,
    isRunning,
    progress,
    errorMessage,
    preflight,
    exportedFile,
  } = useExport(editor);
  const schema = useMemo(() => createExportFormSchema(document), [document]);
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: toFormValues(document, getDefaultExportOptions(document)),
  });

  function showLayer(layerId) {
    editor.revealLayer(layerId);
    popRoute();
  }

  if (preflight)
    return (
      <PreflightScreen
        preflight={preflight}
        document={document}
        onSelectLayer={showLayer}
      />
    );
  if (isRunning) {
    return (
      <Screen title="Export" onBack={cancelTask}>
        <ProgressView
          label={`Exporting ${document.name}`}
          progress={progress}
          onCancel={cancelTask}
        />
      </Screen>
    );
  }
  if (exportedFile) {
    return (
      <Screen
        title="Export"
        footer={<Button label="Change settings" onPress={closeResult} />}>
        <ExportResult
          exportedFile={exportedFile}
          document={document}
          onSelectLayer={showLayer}
        />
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
      <ExportForm form={form} schema={schema} editor={editor} />
    </Screen>
  );
}
