import {PixelRatio, StyleSheet, View} from 'react-native';

import {useColors} from '../../components';
import {useEditor, useEditorState} from '../editor-context';
import CanvasPrompt from './CanvasPrompt';
import FrameView from './FrameView';

const styles = {
  canvas: {flex: 1, overflow: 'hidden'},
};

/** The document with its pointer input. `children` float above it. */
export default function CanvasView({children}) {
  const editor = useEditor();
  const colors = useColors();
  const {PointerInputView} = editor.services;
  const prompt = useEditorState(({temporaryTool}) => temporaryTool?.prompt);

  function handleLayout({nativeEvent: {layout}}) {
    editor.viewport.setSize({
      width: layout.width,
      height: layout.height,
      pixelRatio: PixelRatio.get(),
    });
  }

  return (
    <View
      testID="canvas"
      onLayout={handleLayout}
      style={[styles.canvas, {backgroundColor: colors.workspace}]}>
      <FrameView editor={editor} />
      <PointerInputView
        onSamples={(samples) => editor.handlePointerSamples(samples)}
        style={StyleSheet.absoluteFill}
      />
      {children}
      {prompt && (
        <CanvasPrompt
          text={prompt}
          onCancel={() => editor.setTemporaryTool(null)}
        />
      )}
    </View>
  );
}
