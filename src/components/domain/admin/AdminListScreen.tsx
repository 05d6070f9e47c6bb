import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminResource } from '../../../hooks/useAdminRecords';
import { useSearchText } from '../../../hooks/useSearchText';
import type { ButtonAction } from '../../ui/AppButton';
import { IconButton, type IconAction } from '../../ui/IconButton';
import { SearchField } from '../../ui/SearchField';
import { AppScreen } from '../common/AppScreen';
import { DataList, type DataListProps } from '../common/DataList';
import { RESOURCE_ICONS } from './resourceIcons';

interface AdminListScreenProps<TRecord> extends Pick<
  DataListProps<TRecord>,
  'source' | 'renderItem' | 'sections' | 'header' | 'itemLayout'
> {
  resource: AdminResource;
  subtitle?: string;
  searchText: ReturnType<typeof useSearchText>;
  onAdd: () => void;
  /** Shown in the header before the add button. */
  secondaryAction?: IconAction;
  /** Adding a record by default. */
  emptyAction?: ButtonAction;
}

/** A searchable, paged list of one resource with its add button. */
export function AdminListScreen<TRecord extends { id: string }>({
  resource,
  subtitle,
  searchText,
  onAdd,
  secondaryAction,
  emptyAction,
  ...listProps
}: AdminListScreenProps<TRecord>): ReactNode {
  const { t } = useTranslation();
  const addAction = { label: t(`admin.${resource}.add`), onPress: onAdd };
  return (
    <AppScreen
      isScrollable={false}
      title={t(`admin.${resource}.title`)}
      subtitle={subtitle}
      source={listProps.source}
      actions={
        <>
          {secondaryAction && <IconButton {...secondaryAction} />}
          <IconButton variant="filled" icon="add" {...addAction} />
        </>
      }
    >
      <SearchField label={t(`admin.${resource}.search`)} {...searchText.fieldProps} />
      <DataList
        {...listProps}
        getItemKey={(record) => record.id}
        isFiltered={searchText.search !== ''}
        empty={{
          icon: RESOURCE_ICONS[resource],
          title: t(`admin.${resource}.empty`),
          message: t(`admin.${resource}.emptyHint`),
          action: emptyAction ?? addAction,
        }}
      />
    </AppScreen>
  );
}
