import { shallowEqual, useSelector } from 'react-redux';
import { useNow } from '@/contexts/WorkspaceContext';
import { t } from '@/locales';

/** Sections as items for the tab bar or the sidebar, each with its count. */
export function useNavItems(sections) {
  const now = useNow();
  const counts = useSelector(
    (state) => sections.map(({ selectCount }) => selectCount?.(state, now)),
    shallowEqual,
  );
  return sections.map(({ name, label, icon }, index) => ({
    key: name,
    label: t(label),
    icon,
    count: counts[index],
  }));
}
