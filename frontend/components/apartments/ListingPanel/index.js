import { listAmenities } from '#domain/rules/amenities.js';
import CopyRow from '@/components/forms/CopyRow';
import PhotoSection from '@/components/photos/PhotoSection';
import { Card, Deferred, Icon, RowGroup, Stack, Text } from '@/components/ui';
import { useRights } from '@/hooks/useRecords';
import { useWide } from '@/hooks/useWide';
import { t } from '@/locales';
import { LAYOUT } from '@/styles/theme';
import ListingChecklist from '../ListingChecklist';
import PartSection from '../PartSection';
import TextSection from '../TextSection';
import styles from './styles';

function ListingDetails({ apartment }) {
  const hasThreeColumns = useWide(LAYOUT.threePanesFrom);
  const amenities = listAmenities(apartment);
  return (
    <>
      <PhotoSection apartment={apartment} />
      <PartSection
        apartment={apartment}
        part="rooms"
        title={t('Amenities')}
        empty={amenities.length === 0}
        prompt={{ title: t('Add rooms and amenities'), detail: t('Beds, baths, kitchen, parking and more') }}
      >
        <Card>
          <Stack row wrap gap="none" rowGap="md">
            {amenities.map(({ key, icon, label }) => (
              <Stack key={key} row gap="sm" style={hasThreeColumns ? styles.third : styles.half}>
                <Icon name={`${icon}-outline`} tone="emerald" size={18} />
                <Text grow tone="soft">
                  {t(label)}
                </Text>
              </Stack>
            ))}
          </Stack>
        </Card>
      </PartSection>
      <TextSection
        apartment={apartment}
        part="rules"
        prompt={{ title: t('Add house rules'), detail: t('Quiet hours, smoking, pets and rubbish') }}
      />
      <PartSection
        apartment={apartment}
        part="identity"
        title={t('Licence')}
        empty={!apartment.licenceNumber}
        prompt={{ title: t('Add a licence number'), detail: t('Many cities require one on every listing') }}
      >
        <RowGroup>
          <CopyRow
            icon="ribbon-outline"
            tone="violet"
            label={t('Licence number')}
            value={apartment.licenceNumber}
          />
        </RowGroup>
      </PartSection>
    </>
  );
}

export default function ListingPanel({ apartment }) {
  const { host } = useRights();
  return (
    <>
      {host && <ListingChecklist apartment={apartment} />}
      <TextSection
        apartment={apartment}
        part="description"
        title={t('About')}
        prompt={{ title: t('Describe the apartment'), detail: t('In as many languages as you like') }}
      />
      <Deferred>
        <ListingDetails apartment={apartment} />
      </Deferred>
    </>
  );
}
