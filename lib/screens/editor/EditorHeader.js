import {useWindowDimensions} from 'react-native';

import {
  Badge,
  Button,
  HeaderBar,
  IconButton,
  Label,
  MenuButton,
  Row,
  SegmentedControl,
  useIsTablet,
} from '../../components';
import {ColorPanel, LayersPanel, useEditor, useEditorState} from '../../editor';
import {useRouter} from '../../stores';
import ImportReportPanel from './ImportReportPanel';

const MIN_WIDTH_FOR_STUDIO_LABELS = 960;

const styles = {
  title: {flex: 1, gap: 6},
  name: {flexShrink: 1, fontSize: 15},
  actions: {gap: 0},
  tabletActions: {flex: 1, justifyContent: 'flex-end'},
};

export default function EditorHeader({onBack}) {
  const editor = useEditor();
  const isTablet = useIsTablet();
  const {width} = useWindowDimensions();
  const {pushRoute} = useRouter();
  const [name, colorMode, canUndo, canRedo, studio, panel] = useEditorState(
    (state) => [
      state.document.name,
      state.document.colorMode,
      state.canUndo,
      state.canRedo,
      state.studio,
      state.panel,
    ],
  );
  const openExport = () => pushRoute('export', {editor});
  const getMenuItems = () => [
    {label: 'Export', icon: 'export-variant', onPress: openExport},
    {
      label: 'Color and swatches',
      icon: 'palette-outline',
      onPress: () => editor.openPanel(ColorPanel),
    },
    ...editor.studios.flatMap(
      ({getMenuItems: getStudioItems}) => getStudioItems?.(editor) ?? [],
    ),
    editor.getDocument().importReport.length > 0 && {
      label: 'Import report',
      icon: 'information-outline',
      onPress: () => editor.openPanel(ImportReportPanel),
    },
    {
      label: 'Settings',
      icon: 'cog-outline',
      onPress: () => pushRoute('settings'),
    },
  ];
  const studioOptions = editor.studios
    .filter(({tools}) => tools)
    .map(({id, label, icon}) => ({value: id, label, icon}));

  return (
    <HeaderBar>
      <IconButton icon="chevron-left" label="Back" onPress={onBack} />
      <Row style={styles.title}>
        <Label
          variant="strong"
          role="heading"
          numberOfLines={1}
          style={styles.name}>
          {name}
        </Label>
        <Badge label={colorMode} />
      </Row>
      {isTablet && (
        <SegmentedControl
          value={studio.id}
          options={studioOptions}
          hidesLabels={width < MIN_WIDTH_FOR_STUDIO_LABELS}
          onChange={(id) => editor.selectStudio(id)}
        />
      )}
      <Row style={[styles.actions, isTablet && styles.tabletActions]}>
        <IconButton
          icon="undo"
          label="Undo"
          disabled={!canUndo}
          onPress={() => editor.undo()}
        />
        <IconButton
          icon="redo"
          label="Redo"
          disabled={!canRedo}
          onPress={() => editor.redo()}
        />
        {isTablet &&
          editor.studios.map(
            ({id, HeaderButton}) => HeaderButton && <HeaderButton key={id} />,
          )}
        {isTablet ? (
          <Button label="Export" variant="primary" onPress={openExport} />
        ) : (
          <IconButton
            icon="layers-outline"
            label="Layers"
            onPress={() =>
              panel?.Component === LayersPanel
                ? editor.closePanel()
                : editor.openPanel(LayersPanel)
            }
          />
        )}
        <MenuButton label="More" getItems={getMenuItems} />
      </Row>
    </HeaderBar>
  );
}
