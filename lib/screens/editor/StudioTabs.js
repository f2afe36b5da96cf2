import {View} from 'react-native';
import {Icon} from 'react-native-paper';

import {Label, Touchable, useColors} from '../../components';
import {useEditor, useEditorState} from '../../editor';

const styles = {
  bar: {flexDirection: 'row', borderTopWidth: 1},
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderTopWidth: 2,
    borderRadius: 0,
  },
  label: {fontSize: 12},
};

export default function StudioTabs() {
  const editor = useEditor();
  const colors = useColors();
  const studioId = useEditorState(({studio}) => studio.id);
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {backgroundColor: colors.bar, borderColor: colors.divider},
      ]}>
      {editor.studios
        .filter(({tools}) => tools)
        .map(({id, label, icon}) => {
          const isSelected = id === studioId;
          const colorName = isSelected ? 'primaryText' : 'secondaryText';
          return (
            <Touchable
              key={id}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => editor.selectStudio(id)}
              style={[
                styles.tab,
                {borderColor: isSelected ? colors.primary : colors.bar},
              ]}>
              <Icon source={icon} size={22} color={colors[colorName]} />
              <Label
                variant={isSelected ? 'strong' : 'body'}
                color={colorName}
                style={styles.label}>
                {label}
              </Label>
            </Touchable>
          );
        })}
    </View>
  );
}
