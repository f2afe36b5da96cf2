import {
  Button,
  FormTextField,
  Label,
  Row,
  SwitchField,
} from '../../../components';
import {locatePage} from '../../../document';
import {getExportFormat} from '../../../formats';

const styles = {
  row: {alignItems: 'flex-start'},
  field: {flex: 1},
};

export function SelectionSetting({editor, values, onChange}) {
  const {selectedLayerIds} = editor.store.getState();
  if (selectedLayerIds.length === 0) return null;
  return (
    <SwitchField
      label="Selection only"
      description={
        selectedLayerIds.length === 1
          ? editor.getSelectedLayers()[0].name
          : `${selectedLayerIds.length} layers`
      }
      value={Boolean(values.layerIds)}
      onChange={(isOn) => onChange({layerIds: isOn ? selectedLayerIds : null})}
    />
  );
}

export function PagesSetting({
  editor,
  document,
  form,
  options,
  regions,
  onChange,
}) {
  const pageCount = document.pages.length;
  if (pageCount === 1 || options.layerIds) return null;
  const activeNumber =
    Math.max(
      0,
      locatePage(document, editor.store.getState().activePageId).pageIndex,
    ) + 1;
  // An edit of either field can cause or clear the error of the other.
  const validateRange = () => form.trigger(['pageFrom', 'pageTo']);

  function setRange(pageFrom, pageTo) {
    onChange({pageFrom: String(pageFrom), pageTo: String(pageTo)});
    validateRange();
  }

  const fieldProps = {
    control: form.control,
    keyboardType: 'number-pad',
    onChangeText: validateRange,
    style: styles.field,
  };
  return (
    <>
      <Row style={styles.row}>
        <FormTextField name="pageFrom" label="From page" {...fieldProps} />
        <FormTextField name="pageTo" label="To page" {...fieldProps} />
      </Row>
      <Row>
        <Button
          label="Current page"
          variant="flat"
          onPress={() => setRange(activeNumber, activeNumber)}
          style={styles.field}
        />
        <Button
          label="All pages"
          variant="flat"
          onPress={() => setRange(1, pageCount)}
          style={styles.field}
        />
      </Row>
      {getExportFormat(options).exporter.isSinglePage && regions.length > 1 && (
        <Label variant="caption">
          The {regions.length} pages are saved together in a ZIP file.
        </Label>
      )}
    </>
  );
}
