import {useStore} from 'zustand';

import {IconButton} from '../../components';
import {useEditor} from '../editor-context';
import {createDrawingOptionsStore} from './drawing-options';

const TOGGLES = {
  keepsProportions: {icon: 'aspect-ratio', label: 'Equal sides'},
  usesAngleSteps: {icon: 'angle-acute', label: '15° steps'},
  fillsPaths: {icon: 'format-color-fill', label: 'Fill new paths'},
};

/** Switches the drawing option `name`. */
export default function DrawingToggle({name}) {
  const store = useEditor().getResource(createDrawingOptionsStore);
  const isSelected = useStore(store, (options) => options[name]);
  return (
    <IconButton
      {...TOGGLES[name]}
      isSelected={isSelected}
      onPress={() => store.setState({[name]: !isSelected})}
    />
  );
}
