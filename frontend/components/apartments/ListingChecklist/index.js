import { useState } from 'react';
import { RECOMMENDED_PHOTO_COUNT, findListingGaps } from '#domain/rules/listing.js';
import { getGuestName } from '@/components/bookings/labels';
import { Icon, Row, RowGroup } from '@/components/ui';
import { useOccupancy } from '@/hooks/useOccupancy';
import { useOpen } from '@/hooks/useOpen';
import { useAlbum } from '@/hooks/usePhotos';
import { defineText, t } from '@/locales';
import { dotted, formatStayDates } from '@/locales/format';
import { getLanguageName } from '@/locales/names';
import { useEditPart } from '../useEditPart';

const ESSENTIALS = {
  address: { title: defineText('Address'), icon: 'location-outline', part: 'address' },
  accessInstructions: { title: defineText('Access instructions'), icon: 'key-outline', part: 'instructions' },
  wifi: { title: defineText('Wifi'), icon: 'wifi', part: 'codes' },
  photos: { title: defineText('At least {{photos}} photos'), icon: 'images-outline' },
  description: { title: defineText('Description'), icon: 'document-text-outline', part: 'description' },
  rooms: { title: defineText('Rooms and amenities'), icon: 'bed-outline', part: 'rooms' },
  houseRules: { title: defineText('House rules'), icon: 'list', part: 'rules' },
};

/** What the listing still lacks, collapsed into one row. Each row opens the form that adds it. */
export default function ListingChecklist({ apartment }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const open = useOpen();
  const editPart = useEditPart(apartment);
  const { stays } = useOccupancy(apartment);
  const gallery = useAlbum(apartment.id, 'gallery');
  const { missing, languages } = findListingGaps(apartment, { photoCount: gallery.length, stays });

  const rows = [
    ...missing.map((key) => {
      const { title, icon, part } = ESSENTIALS[key];
      const onPress = () => (part ? editPart(part) : open('photos', { id: apartment.id }));
      return { title: t(title, { photos: RECOMMENDED_PHOTO_COUNT }), icon, onPress };
    }),
    ...languages.map(({ language, firstStay }) => ({
      title: t('Texts in {{language}}', { language: getLanguageName(language) }),
      detail: dotted(getGuestName(firstStay), formatStayDates(firstStay)),
      icon: 'language',
      onPress: () => editPart('texts', language),
    })),
  ];
  if (rows.length === 0) return null;

  return (
    <RowGroup>
      <Row
        lines={1}
        icon="sparkles-outline"
        tone="amber"
        title={t('{{count}} things to add', { count: rows.length, defaultValue_one: '1 thing to add' })}
        detail={!isExpanded && dotted(...rows.map(({ title }) => title))}
        chevron={false}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="muted" size={18} />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && rows.map((row) => <Row key={row.title} tone="grey" {...row} />)}
    </RowGroup>
  );
}
