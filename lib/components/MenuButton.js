import IconButton from './IconButton';
import {usePopupMenu} from './use-popup-menu';

/** An icon button that opens a PopupMenu with the result of `getItems()`. */
export default function MenuButton({
  icon = 'dots-vertical',
  getItems,
  ...props
}) {
  const {openMenu, menu} = usePopupMenu(getItems);
  return (
    <>
      <IconButton icon={icon} onPress={openMenu} {...props} />
      {menu}
    </>
  );
}
