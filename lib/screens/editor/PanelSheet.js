import {useCallback} from 'react';
import {View} from 'react-native';

import {useColors, useDrag} from '../../components';
import {PanelCloseContext, useEditor} from '../../editor';
import EditorErrorBoundary from './EditorErrorBoundary';

const CLOSE_DRAG_DISTANCE = 32;

const styles = {
  sheet: {maxHeight: '50%', boxShadow: '0px -2px 4px rgba(0, 0, 0, 0.15)'},
  gripArea: {alignItems: 'center', paddingTop: 8, paddingBottom: 2},
  grip: {width: 36, height: 4, borderRadius: 2, pointerEvents: 'none'},
};

/** Shows the open panel below the canvas, on at most half of a phone's screen. */
export default function PanelSheet({panel}) {
  const editor = useEditor();
  const colors = useColors();
  const closePanel = useCallback(() => editor.closePanel(), [editor]);
  const dragProps = useDrag({
    onEnd: ({dy}) => dy > CLOSE_DRAG_DISTANCE && closePanel(),
  });
  return (
    <View style={[styles.sheet, {backgroundColor: colors.panel}]}>
      <View style={styles.gripArea} hitSlop={12} {...dragProps}>
        <View style={[styles.grip, {backgroundColor: colors.divider}]} />
      </View>
      <PanelCloseContext value={closePanel}>
        <EditorErrorBoundary>
          <panel.Component {...panel.props} />
        </EditorErrorBoundary>
      </PanelCloseContext>
    </View>
  );
}
