import Deferred from '@/components/ui/Deferred';
import Overlay from '../Overlay';
import SheetContent from './SheetContent';

/**
 * A bottom sheet, or a centred panel from tablet width, with a scrolling body and a pinned `footer`.
 * Its children mount one render after it opens, so focus a field with `autoFocus`, not in an effect.
 * With `scroll={false}` it is tall and unpadded, for a List.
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
