import {View} from 'react-native';

import {
  Button,
  FLOATING_SHADOW,
  Label,
  Touchable,
  useColors,
  usePopupMenu,
} from '../../components';
import {useEditor, useEditorState} from '../../editor';
import {useSettings} from '../../stores';

const styles = {
  container: {
    position: 'absolute',
    right: 10,
    bottom: 10,
    alignItems: 'flex-end',
    gap: 10,
  },
  toolControls: {
    maxWidth: 340,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 10,
  },
  zoomButton: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    boxShadow: FLOATING_SHADOW,
  },
};

/** The controls at the bottom right of the canvas. */
export default function FloatingControls() {
  const editor = useEditor();
  const colors = useColors();
  const [zoomPercent, ToolControls] = useEditorState((state) => [
    state.zoomPercent,
    state.toolDefinition?.FloatingControls,
  ]);
  const {fingerDraws, hasSeenStylus} = useSettings();
  const {openMenu, menu} = usePopupMenu(() => [
    {
      label: 'Fit to screen',
      icon: 'fit-to-screen-outline',
      onPress: () => editor.viewport.fitSpread(),
    },
    {
      label: 'Actual pixels',
      icon: 'magnify',
      onPress: () => editor.viewport.zoomToActualSize(),
    },
  ]);
  const showsFingerToggle = hasSeenStylus || !fingerDraws;
  return (
    <View pointerEvents="box-none" style={styles.container}>
      <Touchable
        aria-label="Zoom"
        aria-valuetext={`${zoomPercent}%`}
        onPress={openMenu}
        style={[styles.zoomButton, {backgroundColor: colors.bar}]}>
        <Label variant="numeric">{zoomPercent}%</Label>
      </Touchable>
      {menu}
      {(showsFingerToggle || ToolControls) && (
        <View pointerEvents="box-none" style={styles.toolControls}>
          {showsFingerToggle && (
            <Button
              icon={fingerDraws ? 'gesture' : 'gesture-tap'}
              label={fingerDraws ? 'Finger draws' : 'Finger pans'}
              onPress={() =>
                editor.app.settingsStore.setState({fingerDraws: !fingerDraws})
              }
            />
          )}
          {ToolControls && <ToolControls />}
        </View>
      )}
    </View>
  );
}
