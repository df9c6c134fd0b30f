import { useDeferredValue } from 'react';

const INITIAL_ITEM_COUNT = 100;

/** The start of `items` in the first render, then all of them. FlashList lays out every item before it draws any. */
export function useProgressiveItems(items) {
  const hasMounted = useDeferredValue(true, false);
  return hasMounted || items.length <= INITIAL_ITEM_COUNT ? items : items.slice(0, INITIAL_ITEM_COUNT);
}
