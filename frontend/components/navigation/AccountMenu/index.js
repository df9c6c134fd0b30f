import { use, useState } from 'react';
import { useSelector } from 'react-redux';
import { ChoiceSheet } from '@/components/modals';
import { Avatar, Tappable } from '@/components/ui';
import { PagesContext } from '@/contexts/PaneContext';
import { useOpen } from '@/hooks/useOpen';
import { useMe, useWorkspace } from '@/hooks/useRecords';
import { defineText, t } from '@/locales';
import { selectOtherMemberships } from '@/store/selectors/team';

const SWITCH_ITEM = {
  name: 'workspaces',
  label: defineText('Switch workspace'),
  icon: 'swap-horizontal',
  tone: 'emerald',
};

/** The avatar, which opens the pages that have no tab. */
export default function AccountMenu() {
  const pages = use(PagesContext).filter(({ hasOwnButton }) => !hasOwnButton);
  const { displayName } = useMe();
  const workspace = useWorkspace();
  const items = useSelector(selectOtherMemberships).length > 0 ? [...pages, SWITCH_ITEM] : pages;
  const open = useOpen();
  const [shown, setShown] = useState(false);
  return (
    <>
      <Tappable label={t('Menu')} onPress={() => setShown(true)}>
        <Avatar name={displayName} />
      </Tappable>
      <ChoiceSheet
        open={shown}
        onClose={() => setShown(false)}
        title={displayName}
        subtitle={workspace.name}
        options={items.map(({ name, label, icon, tone }) => ({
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
