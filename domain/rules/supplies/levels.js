export const MAX_QUANTITY = 9999;

export const capQuantity = (quantity) => Math.min(MAX_QUANTITY, quantity);

export const isLow = ({ quantity, minimum }) => quantity < minimum;

/** What a full shelf holds. */
export const getTargetQuantity = ({ minimum, target }) =>
  capQuantity(Math.max(minimum, target ?? minimum * 2));

export const getRefillQuantity = (stock) => getTargetQuantity(stock) - stock.quantity;

/** Bought for a shelf that it has yet to reach. */
export const isOnItsWay = (item) => item.done && !item.stocked && Boolean(item.stockItemId);
