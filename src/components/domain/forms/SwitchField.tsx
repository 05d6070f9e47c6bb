import type { ComponentProps, ReactNode } from 'react';
import { RowGroup } from '../../ui/RowGroup';
import { SwitchRow } from '../../ui/SwitchRow';

/** A switch on a card of its own, among a form's other fields. */
export function SwitchField(props: ComponentProps<typeof SwitchRow>): ReactNode {
  return (
    <RowGroup>
      <SwitchRow {...props} />
    </RowGroup>
  );
}
