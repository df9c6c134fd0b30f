import { PDF } from '#domain/rules/files.js';
import { defineText, t } from '@/locales';
import { dotted, formatFileSize, formatFullDate } from '@/locales/format';

export const DOCUMENT_KIND_OPTIONS = {
  passport: { label: defineText('Passport'), icon: 'globe-outline', tone: 'violet' },
  id_card: { label: defineText('ID card'), icon: 'id-card-outline', tone: 'pink' },
  contract: { label: defineText('Contract'), icon: 'document-text-outline', tone: 'blue' },
  deposit: { label: defineText('Deposit'), icon: 'cash-outline', tone: 'emerald' },
  other: { label: defineText('Other document'), icon: 'document-outline', tone: 'cyan' },
};

function formatRetention(document, deletionDate, today) {
  if (document.pinned) return t('pinned');
  if (deletionDate <= today) return t('deleted within a day');
  return t('until {{date}}', { date: formatFullDate(deletionDate) });
}

/** "Photo · 640 KB · until 19 Jul 2028". */
export const formatDocumentDetail = (document, deletionDate, today) =>
  dotted(
    document.mimeType === PDF ? t('PDF') : t('Photo'),
    formatFileSize(document.sizeBytes),
    formatRetention(document, deletionDate, today),
  );

export const formatMonths = (count) =>
  count > 12 && count % 12 === 0
    ? t('{{count}} years', { count: count / 12 })
    : t('{{count}} months', { count, defaultValue_one: '1 month' });
