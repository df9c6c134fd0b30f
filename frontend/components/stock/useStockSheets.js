import { useState } from 'react';
import CountSheet from './CountSheet';
import StartStockSheet from './StartStockSheet';
import StockItemSheet from './StockItemSheet';

/** Opens the sheets that change an apartment's `stock`, one at a time. Mount `sheet`. */
export function useStockSheets(apartmentId, stock) {
  const [{ ActiveSheet, item }, setActive] = useState({});
  // If another member removes the item meanwhile, its sheet keeps the last version.
  const latestItem = stock.find(({ id }) => id === item?.id) ?? item;
  return {
    addItem: () => setActive({ ActiveSheet: StockItemSheet }),
    addKit: () => setActive({ ActiveSheet: StartStockSheet }),
    editItem: (selectedItem) => setActive({ ActiveSheet: StockItemSheet, item: selectedItem }),
    countItem: (selectedItem) => setActive({ ActiveSheet: CountSheet, item: selectedItem }),
    sheet: ActiveSheet && (
      <ActiveSheet apartmentId={apartmentId} stock={stock} item={latestItem} onClose={() => setActive({})} />
    ),
  };
}
