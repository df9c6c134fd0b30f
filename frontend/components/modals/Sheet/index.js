import Deferred from '@/components/ui/Deferred';
import Overlay from '../Overlay';
import SheetContent from './SheetContent';

/**
 * A bottom sheet, or a centred panel from tablet width, with a scrolling body and a pinned `footer`.
 * Its children exist only while it is `open`. With `scroll={false}` it is tall and unpadded, for a List.
 */
export default function Sheet({ open, title, onClose, ...rest }) {
  if (!open) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <Deferred>
        <SheetContent title={title} onClose={onClose} {...rest} />
      </Deferred>
    </Overlay>
  );
}
