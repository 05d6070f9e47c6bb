import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../../../src/components/domain/common/AppScreen';
import { DataList } from '../../../src/components/domain/common/DataList';
import { PilgrimListItem } from '../../../src/components/domain/pilgrims/PilgrimListItem';
import { openFoundPilgrim } from '../../../src/components/domain/reception/openFoundPilgrim';
import { useCacheSummary } from '../../../src/components/domain/reception/useCacheSummary';
import { FilterChip, FilterChipRow } from '../../../src/components/ui/FilterChip';
import { SearchField } from '../../../src/components/ui/SearchField';
import { usePilgrimSearch } from '../../../src/hooks/usePilgrimSearch';
import { useSearchText } from '../../../src/hooks/useSearchText';

export default function PilgrimSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { search, fieldProps } = useSearchText();
  const [searchesAllDays, setSearchesAllDays] = useState(false);
  const results = usePilgrimSearch(search, searchesAllDays);
  return (
    <AppScreen isScrollable={false} title={t('reception.findByName')} subtitle={useCacheSummary()}>
      <SearchField label={t('pilgrims.search')} autoFocus {...fieldProps} />
      <FilterChipRow>
        <FilterChip
          label={t('reception.todayFirst')}
          isSelected={!searchesAllDays}
          onPress={() => setSearchesAllDays(false)}
        />
        <FilterChip
          label={t('reception.allDays')}
          isSelected={searchesAllDays}
          onPress={() => setSearchesAllDays(true)}
        />
      </FilterChipRow>
      <DataList
        source={results}
        getItemKey={(pilgrim) => pilgrim.id}
        renderItem={(pilgrim) => (
          <PilgrimListItem pilgrim={pilgrim} showsTrip onPress={openFoundPilgrim} />
        )}
        isFiltered={search !== ''}
        empty={{
          icon: 'search-outline',
          title: t('reception.searchPrompt'),
          message: t('reception.searchHint'),
        }}
      />
    </AppScreen>
  );
}
