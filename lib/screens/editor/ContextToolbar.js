import {ScrollView, View} from 'react-native';

import {useColors} from '../../components';
import {useEditorState} from '../../editor';
import EditorErrorBoundary from './EditorErrorBoundary';

const styles = {
  above: {borderBottomWidth: 1},
  below: {borderTopWidth: 1},
  content: {
    flexGrow: 1,
    minHeight: 52,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
  },
};

/** The options of the current tool. On a tablet it keeps its place even when it is empty. */
export default function ContextToolbar({isAboveCanvas = false}) {
  const colors = useColors();
  const toolDefinition = useEditorState((state) => state.toolDefinition);
  if (!toolDefinition?.Options && !isAboveCanvas) {
    return null;
  }
  return (
    <View
      style={[
        isAboveCanvas ? styles.above : styles.below,
        {backgroundColor: colors.bar, borderColor: colors.divider},
      ]}>
      <ScrollView
        key={toolDefinition?.id}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}>
        {toolDefinition?.Options && (
          <EditorErrorBoundary>
            <toolDefinition.Options />
          </EditorErrorBoundary>
        )}
      </ScrollView>
    </View>
  );
}
