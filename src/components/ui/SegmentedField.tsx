import type { ReactNode } from 'react';
import { FieldFrame, type FieldLabels } from './FieldFrame';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

/** A labelled choice among two or three options. */
export function SegmentedField<TValue extends string>({
  options,
  value,
  onChange,
  ...labels
}: SegmentedControlProps<TValue> & FieldLabels): ReactNode {
  return (
    <FieldFrame {...labels}>
      <SegmentedControl options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
