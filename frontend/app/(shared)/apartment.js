import { useDeferredValue } from 'react';
import AccessPanel from '@/components/apartments/AccessPanel';
import ApartmentMenu from '@/components/apartments/ApartmentMenu';
import CoverScreen from '@/components/apartments/CoverScreen';
import ListingPanel from '@/components/apartments/ListingPanel';
import StaysPanel from '@/components/apartments/StaysPanel';
import { useArchive } from '@/components/apartments/useArchive';
import { formatRooms } from '@/components/apartments/labels';
import ShareListing from '@/components/guest-pages/ShareListing';
import Missing from '@/components/navigation/Missing';
import StockSummary from '@/components/stock/StockSummary';
import SyncNotice from '@/components/sync/SyncNotice';
import CleaningPanel from '@/components/tasks/CleaningPanel';
import { Chip, ChipRow, Notice } from '@/components/ui';
import { useRecord, useRights } from '@/hooks/useRecords';
import { defineText, t } from '@/locales';

const PANELS = [
  { tab: 'listing', label: defineText('Listing'), Panel: ListingPanel },
  { tab: 'access', label: defineText('Access'), Panel: AccessPanel },
  { tab: 'stock', label: defineText('Stock'), Panel: StockSummary },
  { tab: 'bookings', label: defineText('Bookings'), Panel: StaysPanel, requiredRight: 'stays' },
  { tab: 'cleaning', label: defineText('Cleaning'), Panel: CleaningPanel, requiredRight: 'host' },
];

/** A tapped chip is painted before its panel renders. */
function DeferredPanel({ panel, apartment }) {
  const { Panel } = useDeferredValue(panel);
  return <Panel apartment={apartment} />;
}

function ArchivedNotice({ apartment }) {
  const { restore } = useArchive(apartment);
  const action = useRights().host ? { label: t('Restore'), onPress: restore } : undefined;
  return (
    <Notice tone="amber" icon="archive-outline" action={action}>
      {t('This apartment is archived.')}
    </Notice>
  );
}

export default function ApartmentScreen({ navigation, route }) {
  const rights = useRights();
  // Providers mostly open an apartment for its access details.
  const defaultTab = rights.host ? 'listing' : 'access';
  const { id, tab: requestedTab = defaultTab } = route.params;
  const apartment = useRecord('apartments', id);
  if (!apartment) return <Missing title={t('Apartment')} />;

  const panels = PANELS.filter(({ requiredRight }) => !requiredRight || rights[requiredRight]);
  const activePanel = panels.find(({ tab }) => tab === requestedTab) ?? panels[0];

  return (
    <CoverScreen
      apartment={apartment}
      subtitle={formatRooms(apartment)}
      actions={
        rights.host && (
          <>
            <ShareListing apartment={apartment} />
            <ApartmentMenu apartment={apartment} />
          </>
        )
      }
    >
      <SyncNotice />
      {apartment.archived && <ArchivedNotice apartment={apartment} />}
      <ChipRow>
        {panels.map(({ tab, label }) => (
          <Chip
            key={tab}
            label={t(label)}
            selected={tab === activePanel.tab}
            onPress={() => navigation.setParams({ tab })}
          />
        ))}
      </ChipRow>
      <DeferredPanel panel={activePanel} apartment={apartment} />
    </CoverScreen>
  );
}
