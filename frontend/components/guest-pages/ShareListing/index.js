import { useState } from 'react';
import { Sheet } from '@/components/modals';
import { Button, IconButton, Notice, Row, Text } from '@/components/ui';
import { useConfirm } from '@/contexts/FeedbackContext';
import { t } from '@/locales';
import LinkPanel from '../LinkPanel';
import { useLink } from '../useLink';

function ShareLink({ apartment, onClose }) {
  const link = useLink('apartments', apartment.id);
  const confirm = useConfirm();

  async function turnOff() {
    const isConfirmed = await confirm({
      title: t('Turn off this link?'),
      body: t('It stops working for everyone who has it. Turning it on again makes a new one.'),
      confirmLabel: t('Turn off'),
      tone: 'red',
      icon: 'unlink',
    });
    if (isConfirmed) await link.turnOff();
  }

  if (link.url === null)
    return <Button icon="link" label={t('Turn on link')} busy={link.busy} onPress={link.turnOn} />;
  return (
    <LinkPanel
      link={link}
      label={t('Anyone with this link can look')}
      replaceWarning={t('The old link stops working for everyone who has it.')}
      onClose={onClose}
    >
      <Row
        icon="unlink"
        tone="red"
        title={t('Turn off link')}
        chevron={false}
        disabled={link.busy}
        onPress={turnOff}
      />
    </LinkPanel>
  );
}

/** The button and sheet for an apartment's share link. */
export default function ShareListing({ apartment }) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('Share listing')}
        variant="onPhoto"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        open={isOpen}
        onClose={close}
        icon="share-outline"
        title={t('Share listing')}
        subtitle={apartment.name}
      >
        <Text tone="soft">
          {t(
            'A page with your photos, description, amenities and house rules, in the reader’s language. It never shows the address, door code or wifi.',
          )}
        </Text>
        {apartment.archived && (
          <Notice tone="amber" icon="archive-outline">
            {t('The page is hidden while this apartment is archived.')}
          </Notice>
        )}
        <ShareLink key={apartment.id} apartment={apartment} onClose={close} />
      </Sheet>
    </>
  );
}
