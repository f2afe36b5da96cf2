import {useState} from 'react';

import PopupMenu from './PopupMenu';

/** Returns `openMenu`, a press handler, and `menu`, an element to render. Falsy items are skipped. */
export function usePopupMenu(getItems) {
  const [anchor, setAnchor] = useState(null);
  return {
    // A screen reader presses without a position.
    openMenu: (event) =>
      setAnchor({
        x: event?.nativeEvent.pageX ?? 0,
        y: event?.nativeEvent.pageY ?? 0,
      }),
    menu: anchor && (
      <PopupMenu
        anchor={anchor}
        items={getItems().filter(Boolean)}
        onClose={() => setAnchor(null)}
      />
    ),
  };
}
