import { useEffect, useState } from 'react';
import { Overlay } from '@/components/modals';
import Stage from './Stage';

/**
 * Pictures on the full screen, to swipe and zoom. Each of `items` has an `id`, `width` and `height`.
 * `renderImage(item, isShown)` fills a page; `renderActions(item)` and `renderFooter(item)` are optional.
 */
export default function Viewer({ label, items, startId, onClose, renderImage, renderActions, renderFooter }) {
  const placeOf = (id) => items.findIndex((item) => item.id === id);
  const [shown, setShown] = useState({ id: startId, place: Math.max(0, placeOf(startId)) });
  // It follows a picture that moves, and shows the next in place of one that goes.
  const index = placeOf(shown.id) >= 0 ? placeOf(shown.id) : Math.min(shown.place, items.length - 1);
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
        onShow={(place) => setShown({ id: items[place].id, place })}
        onClose={onClose}
        renderImage={renderImage}
        actions={renderActions?.(item)}
        footer={renderFooter?.(item)}
      />
    </Overlay>
  );
}
