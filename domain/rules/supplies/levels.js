export const MAX_QUANTITY = 9999;

export const capped = (quantity) => Math.min(MAX_QUANTITY, quantity);

export const isLow = ({ quantity, minimum }) => quantity < minimum;

/** What a full shelf holds. */
export const fullLevel = ({ minimum, target }) => capped(Math.max(minimum, target ?? minimum * 2));

export const refillFor = (stock) => fullLevel(stock) - stock.quantity;

/** Bought for a shelf that it has yet to reach. */
export const isOnItsWay = (item) => item.done && !item.stocked && Boolean(item.stockItemId);
