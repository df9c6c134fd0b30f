export const MAX_QUANTITY = 9999;

export const capQuantity = (quantity) => Math.min(MAX_QUANTITY, quantity);

export const isLow = ({ quantity, minimum }) => quantity < minimum;

/** The quantity that a stock item is refilled to. */
export const getTargetQuantity = ({ minimum, target }) =>
  capQuantity(Math.max(minimum, target ?? minimum * 2));

export const getRefillQuantity = (stock) => getTargetQuantity(stock) - stock.quantity;

/** Whether a shopping item is bought for a stock item, and not yet added to its quantity. */
export const isOnItsWay = (item) => item.done && !item.stocked && Boolean(item.stockItemId);
