import {useState} from 'react';
import {View} from 'react-native';

import {
  CORNER_RADIUS,
  IconButton,
  Label,
  Row,
  useColors,
} from '../../components';
import PreviewSheet from './PreviewSheet';

const styles = {
  preview: {gap: 0, paddingVertical: 10, borderRadius: CORNER_RADIUS},
  content: {flex: 1, alignItems: 'center', gap: 6, paddingHorizontal: 10},
  sheet: {
    width: '100%',
    height: 160,
    alignItems: 'center',
    justifyContent: 'center',
  },
};

/** Pages through the `regions` of an export. */
export default function ExportPreview({
  editor,
  options,
  regions,
  errorMessage,
}) {
  const colors = useColors();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const index = Math.min(requestedIndex, regions.length - 1);
  const hasSeveral = regions.length > 1;
  return (
    <Row style={[styles.preview, {backgroundColor: colors.workspace}]}>
      {hasSeveral && (
        <IconButton
          icon="chevron-left"
          label="Previous page"
          disabled={index === 0}
          onPress={() => setRequestedIndex(index - 1)}
        />
      )}
      <View style={styles.content}>
        <View style={styles.sheet}>
          {errorMessage && <Label color="error">{errorMessage}</Label>}
          {index >= 0 && (
            <PreviewSheet
              editor={editor}
              region={regions[index]}
              options={options}
            />
          )}
        </View>
        {hasSeveral && (
          <Label variant="caption">
            {index + 1} of {regions.length}
          </Label>
        )}
      </View>
      {hasSeveral && (
        <IconButton
          icon="chevron-right"
          label="Next page"
          disabled={index === regions.length - 1}
          onPress={() => setRequestedIndex(index + 1)}
        />
      )}
    </Row>
  );
}
