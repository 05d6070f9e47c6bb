import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../ui/DetailRow';
import { OptionSheet, type Option } from '../../ui/OptionSheet';
import { useDisclosure } from '../../ui/useDisclosure';

interface SettingRowProps {
  label: string;
  value: string;
  renderSheet: (sheetProps: { title: string; onClose: () => void }) => ReactNode;
}

/** A row of the settings card that opens its editor in a sheet. */
export function SettingRow({ label, value, renderSheet }: SettingRowProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <DetailRow
        label={label}
        value={value}
        action={{ icon: 'chevron-down', label: `${label}: ${value}`, onPress: sheet.open }}
      />
      {sheet.isOpen && renderSheet({ title: label, onClose: sheet.close })}
    </>
  );
}

interface ChoiceSettingRowProps<TValue extends string> {
  label: string;
  options: Option<TValue>[];
  value: TValue | undefined;
  onChange: (value: TValue) => void;
}

export function ChoiceSettingRow<TValue extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceSettingRowProps<TValue>): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingRow
      label={label}
      value={options.find((option) => option.value === value)?.label ?? t('common.choose')}
      renderSheet={(sheetProps) => (
        <OptionSheet {...sheetProps} options={options} value={value ?? null} onSelect={onChange} />
      )}
    />
  );
}
