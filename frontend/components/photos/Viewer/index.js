import { useEffect, useState } from 'react';
import { Overlay } from '@/components/modals';
import Stage from './Stage';

/**
 * Pictures on the full screen, to swipe and zoom. Each of `items` has an `id`, `width` and `height`.
 * `renderImage(item, isShown)` fills a page; `renderActions(item)` and `renderFooter(item)` are optional.
 */
export default function Viewer({ label, items, startId, onClose, renderImage, renderActions, renderFooter }) {
  const findIndex = (id) => items.findIndex((item) => item.id === id);
  const [current, setCurrent] = useState({ id: startId, lastIndex: Math.max(0, findIndex(startId)) });
  // Follows an item that is reordered, and shows the next one when it is removed.
  const index =
    findIndex(current.id) >= 0 ? findIndex(current.id) : Math.min(current.lastIndex, items.length - 1);
  const item = items[index];

  useEffect(() => {
    if (!item) onClose();
  }, [item, onClose]);
  if (!item) return null;

  return (
    <Overlay label={label} onClose={onClose}>
      <Stage
        items={items}
        index={index}
        onShow={(lastIndex) => setCurrent({ id: items[lastIndex].id, lastIndex })}
        onClose={onClose}
        renderImage={renderImage}
        actions={renderActions?.(item)}
        footer={renderFooter?.(item)}
      />
    </Overlay>
  );
}
