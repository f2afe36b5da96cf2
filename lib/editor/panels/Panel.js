import {createContext, useContext} from 'react';
import {View} from 'react-native';

import {FormScrollView, IconButton, Label} from '../../components';

const styles = {
  panel: {flexGrow: 1, flexShrink: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 44,
    paddingLeft: 16,
    paddingRight: 4,
  },
  title: {flex: 1},
  content: {gap: 8, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 12},
};

/** The function that closes the enclosing panel, or null where it is docked permanently. */
export const PanelCloseContext = createContext(null);

/** The frame of a sheet or docked panel. With `scrolls={false}`, the children bring their own list. */
export default function Panel({title, actions, scrolls = true, children}) {
  const onClose = useContext(PanelCloseContext);
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Label
          variant="title"
          role="heading"
          numberOfLines={1}
          style={styles.title}>
          {title}
        </Label>
        {actions}
        {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      </View>
      {scrolls ? (
        <FormScrollView contentContainerStyle={styles.content}>
          {children}
        </FormScrollView>
      ) : (
        children
      )}
    </View>
  );
}
