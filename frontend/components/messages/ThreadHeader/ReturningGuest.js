import { useState } from 'react';
import EarlierStays from '@/components/bookings/EarlierStays';
import { Sheet } from '@/components/modals';
import { Notice } from '@/components/ui';
import { useKeyboardInset } from '@/hooks/useKeyboardInset';
import { t } from '@/locales';

export default function ReturningGuest({ name, stays }) {
  const [listing, setListing] = useState(false);
  const close = () => setListing(false);
  // The little room above a keyboard is for the messages.
  if (useKeyboardInset() > 0) return null;
  return (
    <>
      <Notice tone="violet" icon="repeat" action={{ label: t('View'), onPress: () => setListing(true) }}>
        {t('Stayed with you {{count}} times before', {
          count: stays.length,
          defaultValue_one: 'Stayed with you once before',
        })}
      </Notice>
      <Sheet
        open={listing}
        onClose={close}
        icon="repeat"
        tone="violet"
        title={t('Earlier stays')}
        subtitle={name}
      >
        <EarlierStays stays={stays} onOpen={close} />
      </Sheet>
    </>
  );
}
