import { useState } from 'react';
import { useStore } from 'react-redux';
import { exampleStay } from '#domain/rules/example-stay.js';
import { getFirstName } from '#domain/rules/first-name.js';
import { chooseLanguage } from '#domain/rules/language.js';
import { renderTemplate } from '#domain/rules/placeholders.js';
import BookingPicker from '@/components/bookings/BookingPicker';
import { getGuestName } from '@/components/bookings/labels';
import { Card, Section, Text } from '@/components/ui';
import { useStay } from '@/hooks/useStay';
import { useToday } from '@/hooks/useToday';
import { t } from '@/locales';
import { getLanguageName } from '@/locales/names';
import { selectRecord } from '@/store/selectors/records';
import GuestBubble from '../GuestBubble';
import { useDraft } from '../useDraft';
import { useStays } from '../useStays';
import StayPreview from './StayPreview';

function Content({ draft, language, stay }) {
  const today = useToday();
  if (!draft.bodies[language])
    return <Text tone="muted">{t('Write the message to see it as a guest will.')}</Text>;
  if (stay) return <StayPreview draft={draft} stay={stay} />;
  return (
    <GuestBubble
      body={renderTemplate(draft, exampleStay(today), language).body}
      footnote={t('An example, as no guest would get {{language}} yet', {
        language: getLanguageName(language),
      })}
    />
  );
}

/** The language on screen, as a guest who would get it reads it. Choosing a guest turns to their language. */
export default function TemplatePreview({ form, language, onLanguage }) {
  const store = useStore();
  const draft = useDraft(form);
  const stays = useStays(draft.apartmentIds);
  const [chosenId, setChosenId] = useState(null);
  const [picking, setPicking] = useState(false);
  const chosen = useStay(chosenId);

  const getBodyLanguage = (booking) => chooseLanguage(booking.guestLanguage, draft.languages) ?? language;
  const getsShownLanguage = ({ booking }) => booking && getBodyLanguage(booking) === language;
  const stay = getsShownLanguage(chosen) ? chosen : stays.find(getsShownLanguage);

  const guestName = stay && getGuestName(stay.booking);

  function chooseBooking(id) {
    setChosenId(id);
    onLanguage(getBodyLanguage(selectRecord(store.getState(), 'bookings', id)));
  }

  return (
    <Section
      title={t('Preview')}
      action={{
        label: guestName ? getFirstName(guestName) : t('Choose a guest'),
        'aria-label': guestName ?? t('Choose a guest'),
        icon: 'swap-horizontal',
        onPress: () => setPicking(true),
      }}
    >
      <Card>
        <Content draft={draft} language={language} stay={stay} />
      </Card>
      <BookingPicker
        open={picking}
        onClose={() => setPicking(false)}
        title={t('Preview for')}
        value={stay?.booking.id ?? null}
        onChange={chooseBooking}
      />
    </Section>
  );
}
