import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TASK_KINDS, TASK_STATUSES } from '../../../../server/src/rules/enums';
import type { TaskFilters } from '../../../domain/tasks';
import type { DataSource } from '../../../hooks/useApiQuery';
import { useCurrentStaff } from '../../../hooks/useSession';
import { FilterChip, FilterChipRow } from '../../ui/FilterChip';
import { OptionSheet, type Option } from '../../ui/OptionSheet';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useDisclosure } from '../../ui/useDisclosure';
import { useStaffOptions } from '../common/recordOptions';
import { RecordSheet } from '../common/RecordSheet';
import { useFilterDescription } from './useTaskFilters';

const NO_FILTER = 'all';

interface MenuChipProps<TValue extends string> {
  label: string;
  options: Option<TValue>[];
  value: TValue | undefined;
  onChange: (value: TValue | undefined) => void;
}

function MenuChip<TValue extends string>({
  label,
  options,
  value,
  onChange,
}: MenuChipProps<TValue>): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const findOption = (optionValue: string | undefined): Option<TValue> | undefined =>
    options.find((option) => option.value === optionValue);
  return (
    <>
      <FilterChip
        opensMenu
        label={findOption(value)?.label ?? label}
        isSelected={value !== undefined}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet<string>
          title={label}
          options={[{ value: NO_FILTER, label: t('common.all') }, ...options]}
          value={value ?? NO_FILTER}
          onSelect={(selectedValue) => onChange(findOption(selectedValue)?.value)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

function useAssigneeOptions(search: string): DataSource<Option[]> {
  const { t } = useTranslation();
  const source = useStaffOptions(search);
  if (search || !source.data) return source;
  return { ...source, data: [{ value: NO_FILTER, label: t('common.all') }, ...source.data] };
}

interface TaskFilterBarProps {
  filters: TaskFilters;
  onChange: (filters: TaskFilters) => void;
}

export function TaskFilterBar({ filters, onChange }: TaskFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const staffId = useCurrentStaff()?.id;
  const { isOwnList } = useFilterDescription(filters);
  const assigneeSheet = useDisclosure();

  function setAssignee(assigneeId?: string, assigneeName?: string): void {
    onChange({ ...filters, assigneeId, assigneeName });
  }

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'mine', label: t('tasks.mine') },
          { value: NO_FILTER, label: t('common.all') },
        ]}
        value={isOwnList ? 'mine' : NO_FILTER}
        onChange={(scope) => setAssignee(scope === 'mine' ? staffId : undefined)}
      />
      <FilterChipRow>
        <MenuChip
          label={t('tasks.field.kind')}
          options={TASK_KINDS.map((value) => ({ value, label: t(`tasks.kind.${value}`) }))}
          value={filters.kind}
          onChange={(kind) => onChange({ ...filters, kind })}
        />
        <MenuChip
          label={t('tasks.field.status')}
          options={TASK_STATUSES.map((value) => ({ value, label: t(`tasks.status.${value}`) }))}
          value={filters.status}
          onChange={(status) => onChange({ ...filters, status })}
        />
        <FilterChip
          opensMenu
          label={filters.assigneeName ?? t('tasks.field.assignee')}
          isSelected={filters.assigneeName !== undefined}
          onPress={assigneeSheet.open}
        />
      </FilterChipRow>
      {assigneeSheet.isOpen && (
        <RecordSheet
          title={t('tasks.field.assignee')}
          useOptions={useAssigneeOptions}
          selectedIds={[filters.assigneeId ?? NO_FILTER]}
          onSelect={({ value, label }) =>
            value === NO_FILTER ? setAssignee() : setAssignee(value, label)
          }
          onClose={assigneeSheet.close}
        />
      )}
    </>
  );
}
