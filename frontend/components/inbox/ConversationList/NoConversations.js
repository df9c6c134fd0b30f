import { EmptyState } from '@/components/ui';
import { t } from '@/locales';

const wordsFor = (view) =>
  ({
    all: {
      icon: 'chatbubbles-outline',
      title: t('No conversations yet'),
      body: t('WhatsApp, SMS and email come together here, in one thread for each stay.'),
    },
    waiting: {
      icon: 'checkmark-done',
      title: t('Everyone has an answer'),
      body: t('Guests who are waiting show here, the longest wait first.'),
    },
    failed: {
      icon: 'checkmark-done',
      title: t('Nothing has failed'),
      body: t('A message that can’t reach its guest shows here, with the reason.'),
    },
    unmatched: {
      icon: 'link-outline',
      title: t('Every sender has a booking'),
      body: t('A message that can’t be matched to one stay waits here.'),
    },
  })[view];

export default function NoConversations({ view, apartmentId, searched, actions }) {
  const widen = view !== 'all' || apartmentId ? actions.showAll : undefined;
  if (!searched) return <EmptyState {...wordsFor(view)} action={widen ?? actions.write} />;
  return (
    <EmptyState
      icon="search"
      tone="grey"
      title={t('Nothing matches')}
      body={t('Try a guest’s name, or a word in the language that they wrote in.')}
      action={widen}
    />
  );
}
