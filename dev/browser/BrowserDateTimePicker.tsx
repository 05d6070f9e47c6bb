import type { ReactNode } from 'react';
import { OPERATIONAL_UTC_OFFSET_MS } from '../../server/src/rules/operationalDay';
import type { InlinePickerProps } from '../../src/adapters/dateTimePicker';

const INPUT_FORMATS = {
  date: { type: 'date', length: 'YYYY-MM-DD'.length },
  datetime: { type: 'datetime-local', length: 'YYYY-MM-DDTHH:mm'.length },
};

/** An HTML input that shows and reads Riyadh time. */
export function BrowserDateTimePicker({
  value,
  mode,
  isDark,
  onChange,
}: InlinePickerProps): ReactNode {
  const { type, length } = INPUT_FORMATS[mode];
  return (
    <input
      data-testid="date-time-input"
      type={type}
      defaultValue={new Date(value.getTime() + OPERATIONAL_UTC_OFFSET_MS)
        .toISOString()
        .slice(0, length)}
      onChange={({ target }) =>
        target.value && onChange(new Date(target.valueAsNumber - OPERATIONAL_UTC_OFFSET_MS))
      }
      style={{
        padding: 14,
        fontSize: 18,
        borderRadius: 16,
        border: '1px solid',
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
