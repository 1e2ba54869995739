import { useCallback, useState } from 'react';

/** State of one sheet that serves a list. `item` outlives the close, so the sheet animates out. */
export function useSheetItem<Item>() {
  const [item, setItem] = useState<Item | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback((selectedItem: Item) => {
    setItem(selectedItem);
    setIsOpen(true);
  }, []);
  return { item, sheetProps: { isOpen, onClose: () => setIsOpen(false) }, openSheet };
}
