import { useState } from 'react';

/** State of one sheet that serves a list. `item` outlives the close, so the sheet animates out. */
export function useSheetItem<Item>() {
  const [item, setItem] = useState<Item | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  return {
    item,
    sheetProps: { isOpen, onClose: () => setIsOpen(false) },
    openSheet(selectedItem: Item): void {
      setItem(selectedItem);
      setIsOpen(true);
    },
  };
}
