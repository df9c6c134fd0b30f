import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { foldText } from '#domain/rules/text.js';
import EmptyState from '@/components/ui/EmptyState';
import SearchField from '@/components/ui/SearchField';
import { t } from '@/locales';
import styles from './styles';

const searchEntry = (option) => ({
  option,
  label: foldText(option.label),
  words: foldText([option.label, option.detail, option.keywords].flat().join(' ')),
});

/** Labels that start with the search come first or, before any search, what was already chosen. */
function matching(entries, search, pinned) {
  const terms = search.split(' ');
  const found = entries.filter(({ words }) => terms.every((term) => words.includes(term)));
  const leads = ({ option, label }) => (search ? label.startsWith(search) : pinned.includes(option.value));
  return [...found.filter(leads), ...found.filter((entry) => !leads(entry))].map(({ option }) => option);
}

export default function SearchableChoices({ options, chosen, renderChoice }) {
  const list = useRef(null);
  const [search, setSearch] = useState('');
  // Fixed on opening, so that a row does not jump away as it is ticked.
  const [pinned] = useState(chosen);
  const entries = useMemo(() => options.map(searchEntry), [options]);

  const searchFor = (text) => {
    setSearch(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('Search')} value={search} onChange={searchFor} />
      </View>
      <FlashList
        ref={list}
        data={matching(entries, foldText(search), pinned)}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderChoice(item)}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="grey"
            title={t('Nothing matches')}
            body={t('Check the spelling, or try fewer letters.')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.longList}
      />
    </>
  );
}
