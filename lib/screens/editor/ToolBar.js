import {ScrollView, View, useWindowDimensions} from 'react-native';

import {IconButton, TOUCH_TARGET_SIZE, useColors} from '../../components';
import {PropertiesPanel, useEditor, useEditorState} from '../../editor';

const styles = {
  horizontal: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    paddingRight: 4,
  },
  vertical: {borderRightWidth: 1},
  horizontalContent: {
    flexGrow: 1,
    justifyContent: 'space-around',
    paddingVertical: 4,
    paddingLeft: 4,
  },
  verticalContent: {gap: 6, padding: 6},
};

/** When the buttons overflow, returns a width that cuts the last visible one, to show that the bar scrolls. */
function getButtonWidth(barWidth, buttonCount) {
  const fittingCount = barWidth / TOUCH_TARGET_SIZE;
  return buttonCount <= fittingCount
    ? TOUCH_TARGET_SIZE
    : barWidth / (Math.floor(fittingCount - 0.5) + 0.5);
}

/** The tools and panels of the current studio: a bottom bar on a phone, a left rail on a tablet. */
export default function ToolBar({isVertical = false}) {
  const editor = useEditor();
  const colors = useColors();
  const [studio, toolDefinition] = useEditorState((state) => [
    state.studio,
    state.toolDefinition,
  ]);
  const {tools, panels = []} = studio;
  const barWidth = useWindowDimensions().width - TOUCH_TARGET_SIZE - 8;
  const buttonStyle = !isVertical && {
    width: getButtonWidth(barWidth, tools.length + panels.length),
  };
  return (
    <View
      role="toolbar"
      style={[
        isVertical ? styles.vertical : styles.horizontal,
        {backgroundColor: colors.bar, borderColor: colors.divider},
      ]}>
      <ScrollView
        key={studio.id}
        horizontal={!isVertical}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={
          isVertical ? styles.verticalContent : styles.horizontalContent
        }>
        {tools.map((tool) => (
          <IconButton
            key={tool.id}
            icon={tool.icon}
            label={tool.label}
            isSelected={tool.id === toolDefinition?.id}
            onPress={() =>
              tool === toolDefinition && tool.onReselect
                ? tool.onReselect(editor)
                : editor.selectTool(tool)
            }
            style={buttonStyle}
          />
        ))}
        {panels.map(({label, icon, Component}) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            onPress={() => editor.openPanel(Component)}
            style={buttonStyle}
          />
        ))}
      </ScrollView>
      {!isVertical && (
        <IconButton
          icon="tune-variant"
          label="Properties"
          onPress={() => editor.openPanel(PropertiesPanel)}
        />
      )}
    </View>
  );
}
