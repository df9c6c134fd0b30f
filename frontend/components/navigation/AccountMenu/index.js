import { use, useState } from 'react';
import { ChoiceSheet } from '@/components/modals';
import { Avatar, Tappable } from '@/components/ui';
import { PagesContext } from '@/contexts/PaneContext';
import { useOpen } from '@/hooks/useOpen';
import { useMe, useWorkspace } from '@/hooks/useRecords';
import { t } from '@/locales';

/** The avatar, which opens the pages that have no tab. */
export default function AccountMenu() {
  const pages = use(PagesContext).filter(({ hasOwnButton }) => !hasOwnButton);
  const { displayName } = useMe();
  const workspace = useWorkspace();
  const open = useOpen();
  const [shown, setShown] = useState(false);
  return (
    <>
      <Tappable label={t('Menu')} onPress={() => setShown(true)}>
        <Avatar name={displayName} tone="emerald" />
      </Tappable>
      <ChoiceSheet
        open={shown}
        onClose={() => setShown(false)}
        title={displayName}
        subtitle={workspace.name}
        options={pages.map(({ name, label, icon, tone }) => ({
          value: name,
          label: t(label),
          icon: `${icon}-outline`,
          tone,
        }))}
        onChange={(name) => open(name)}
      />
    </>
  );
}
