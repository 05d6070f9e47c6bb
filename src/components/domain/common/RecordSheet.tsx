import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DataSource } from '../../../hooks/useApiQuery';
import { useSearchText } from '../../../hooks/useSearchText';
import { AppButton } from '../../ui/AppButton';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { ModalSheet } from '../../ui/ModalSheet';
import type { Option } from '../../ui/OptionSheet';
import { SearchField } from '../../ui/SearchField';
import { DataList } from './DataList';

/** A hook that lists the server's records matching `search`, as options whose values are ids. */
export type UseRecordOptions = (search: string) => DataSource<Option[]>;

interface RecordSheetProps {
  title: string;
  useOptions: UseRecordOptions;
  selectedIds: readonly string[];
  /** With `checkbox` the sheet stays open, and `onSelect` toggles the option. */
  role?: 'radio' | 'checkbox';
  onSelect: (option: Option) => void;
  onClose: () => void;
}

function RecordList({
  useOptions,
  selectedIds,
  role = 'radio',
  onSelect,
  onClose,
}: Omit<RecordSheetProps, 'title'>): ReactNode {
  const { t } = useTranslation();
  const { search, fieldProps } = useSearchText();
  const source = useOptions(search);

  function selectOption(option: Option): void {
    if (role === 'radio') onClose();
    onSelect(option);
  }

  return (
    <>
      <SearchField label={t('common.search')} {...fieldProps} />
      <DataList
        source={source}
        getItemKey={(option) => option.value}
        isFiltered={search !== ''}
        empty={{ icon: 'file-tray-outline', title: t('common.nothingToChoose') }}
        renderItem={(option) => (
          <ChoiceRow
            role={role}
            label={option.label}
            description={option.description}
            isChecked={selectedIds.includes(option.value)}
            onPress={() => selectOption(option)}
          />
        )}
      />
      {role === 'checkbox' && <AppButton label={t('common.done')} onPress={onClose} />}
    </>
  );
}

/** Picks among the server's records, with search and paging. */
export function RecordSheet({ title, ...listProps }: RecordSheetProps): ReactNode {
  return (
    <ModalSheet title={title} onClose={listProps.onClose} isTall isScrollable={false}>
      <RecordList {...listProps} />
    </ModalSheet>
  );
}
