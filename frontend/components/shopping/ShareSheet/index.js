import { useSelector } from 'react-redux';
import { ChoiceSheet } from '@/components/modals';
import { useDevice } from '@/contexts/DeviceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useCopy } from '@/hooks/useCopy';
import { useToday } from '@/hooks/useToday';
import { t } from '@/locales';
import { dotted, formatDate } from '@/locales/format';
import { selectApartmentNames } from '@/store/selectors/bookings';
import { renderListHtml, formatListText } from './documents';

/** Shares the open items, grouped and filtered as they are on screen. */
export default function ShareSheet({ sections, ...rest }) {
  const { shareText, sharePdf } = useDevice();
  const attempt = useAttempt();
  const copy = useCopy();
  const apartmentNames = useSelector(selectApartmentNames);
  const title = dotted(t('Shopping list'), formatDate(useToday()));
  const list = { title, sections, apartmentNames };

  const actions = {
    text: () => attempt(shareText(formatListText(list))),
    copy: () => copy(formatListText(list)),
    pdf: () => attempt(sharePdf({ title, html: renderListHtml(list) })),
  };
  const options = [
    shareText && {
      value: 'text',
      label: t('Send as text'),
      detail: t('In a chat, SMS or email'),
      icon: 'chatbubble-outline',
    },
    { value: 'copy', label: t('Copy as text'), detail: t('To paste anywhere'), icon: 'copy-outline' },
    { value: 'pdf', label: t('PDF'), detail: t('To print, save or send'), icon: 'document-text-outline' },
  ];
  return (
    <ChoiceSheet
      title={t('Share the list')}
      icon="share-outline"
      options={options.filter(Boolean)}
      onChange={(format) => actions[format]()}
      {...rest}
    />
  );
}
