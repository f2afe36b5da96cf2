import {FlatList} from 'react-native';

import {Button, Label, Touchable, useColors} from '../../../components';
import {Panel, useEditor} from '../../../editor';
import {listBrushes, useSketchState} from '../sketch-store';
import BrushEditorPanel from './BrushEditorPanel';
import BrushSample from './BrushSample';

const styles = {
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 8,
    borderRadius: 0,
  },
  name: {flex: 1},
};

export default function BrushesPanel() {
  const editor = useEditor();
  const colors = useColors();
  const [state, store] = useSketchState();
  const renderBrush = ({item: brush}) => (
    <Touchable
      role="radio"
      aria-label={brush.name}
      aria-checked={brush.id === state.brushId}
      onPress={() => store.setState({brushId: brush.id})}
      style={[
        styles.row,
        brush.id === state.brushId && {backgroundColor: colors.selected},
      ]}>
      <Label numberOfLines={2} style={styles.name}>
        {brush.name}
      </Label>
      <BrushSample brush={brush} width={180} height={52} />
    </Touchable>
  );
  return (
    <Panel
      title="Brushes"
      scrolls={false}
      actions={
        <Button
          label="Edit brush"
          variant="flat"
          onPress={() => editor.openPanel(BrushEditorPanel)}
        />
      }>
      <FlatList
        data={listBrushes(state)}
        initialNumToRender={6}
        maxToRenderPerBatch={2}
        renderItem={renderBrush}
      />
    </Panel>
  );
}
