import {useCallback, useState} from 'react';
import {View, useWindowDimensions} from 'react-native';

import {SegmentedControl, useColors} from '../../components';
import {
  LayersPanel,
  PanelCloseContext,
  PropertiesPanel,
  useEditor,
} from '../../editor';
import EditorErrorBoundary from './EditorErrorBoundary';

// A phone in landscape has room for one panel at a time.
const MIN_HEIGHT_FOR_TWO_PANELS = 600;
const TAB_OPTIONS = [
  {value: 'properties', label: 'Properties'},
  {value: 'layers', label: 'Layers'},
];

const styles = {
  column: {width: 312, borderLeftWidth: 1},
  tabs: {margin: 4},
  slot: {flex: 1},
  openPanelSlot: {flex: 2},
  layersSlot: {flex: 1, borderTopWidth: 1},
};

/** The right column of a tablet: the open panel or the properties, above the layers. */
export default function DockedPanels({panel}) {
  const editor = useEditor();
  const colors = useColors();
  const isShort = useWindowDimensions().height < MIN_HEIGHT_FOR_TWO_PANELS;
  const [tab, setTab] = useState('properties');
  const closePanel = useCallback(() => editor.closePanel(), [editor]);
  const hasOtherPanel =
    panel &&
    panel.Component !== PropertiesPanel &&
    panel.Component !== LayersPanel;
  const showsOnlyLayers = isShort && !hasOtherPanel && tab === 'layers';
  return (
    <View
      style={[
        styles.column,
        {backgroundColor: colors.panel, borderColor: colors.divider},
      ]}>
      {isShort && !hasOtherPanel && (
        <SegmentedControl
          value={tab}
          options={TAB_OPTIONS}
          onChange={setTab}
          style={styles.tabs}
        />
      )}
      {!showsOnlyLayers && (
        <View style={hasOtherPanel ? styles.openPanelSlot : styles.slot}>
          {hasOtherPanel ? (
            <PanelCloseContext value={closePanel}>
              <EditorErrorBoundary>
                <panel.Component {...panel.props} />
              </EditorErrorBoundary>
            </PanelCloseContext>
          ) : (
            <EditorErrorBoundary>
              <PropertiesPanel />
            </EditorErrorBoundary>
          )}
        </View>
      )}
      {(!isShort || showsOnlyLayers) && (
        <View style={[styles.layersSlot, {borderColor: colors.divider}]}>
          <EditorErrorBoundary>
            <LayersPanel />
          </EditorErrorBoundary>
        </View>
      )}
    </View>
  );
}
