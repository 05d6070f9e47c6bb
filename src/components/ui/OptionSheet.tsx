import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { toComparisonKey } from '../../../server/src/rules/text';
import { ChoiceRow } from './ChoiceRow';
import { NoMatchPlaceholder } from './EmptyPlaceholder';
import { ModalSheet } from './ModalSheet';
import { GroupedRow } from './RowGroup';
import { SearchField } from './SearchField';

const MAX_UNSEARCHABLE_OPTIONS = 10;

export interface Option<TValue extends string = string> {
  value: TValue;
  label: string;
  description?: string;
}

interface OptionSheetProps<TValue extends string> {
  title: string;
  options: readonly Option<TValue>[];
  value: TValue | null;
  onSelect: (value: TValue) => void;
  onClose: () => void;
}

function OptionList<TValue extends string>({
  isSearchable,
  options,
  value,
  onSelect,
  onClose,
}: Omit<OptionSheetProps<TValue>, 'title'> & { isSearchable: boolean }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const searchKey = toComparisonKey(search) ?? '';
  const matches = options.filter(({ label, description = '' }) =>
    toComparisonKey(`${label} ${description}`)?.includes(searchKey),
  );

  function selectOption(option: Option<TValue>): void {
    onClose();
    onSelect(option.value);
  }

  return (
    <>
      {isSearchable && (
        <SearchField label={t('common.search')} value={search} onChangeText={setSearch} />
      )}
      <FlatList
        data={matches}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => option.value}
        ListEmptyComponent={<NoMatchPlaceholder />}
        renderItem={({ item: option, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
            <ChoiceRow
              label={option.label}
              description={option.description}
              isChecked={option.value === value}
              onPress={() => selectOption(option)}
            />
          </GroupedRow>
        )}
      />
    </>
  );
}

/** Picks one of a fixed list of options. For records on the server, use `RecordSheet`. */
export function OptionSheet<TValue extends string>({
  title,
  ...listProps
}: OptionSheetProps<TValue>): ReactNode {
  const isSearchable = listProps.options.length > MAX_UNSEARCHABLE_OPTIONS;
  return (
    <ModalSheet
      title={title}
      onClose={listProps.onClose}
      isTall={isSearchable}
      isScrollable={false}
    >
      <OptionList {...listProps} isSearchable={isSearchable} />
    </ModalSheet>
  );
}
