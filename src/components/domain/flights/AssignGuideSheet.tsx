import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GuideAssignment } from '../../../api/generated/api';
import { useAssignGuide } from '../../../hooks/useAdminRecords';
import { useRunAction } from '../../../hooks/useRunAction';
import type { Option } from '../../ui/OptionSheet';
import { useGuideOptions } from '../common/recordOptions';
import { RecordSheet } from '../common/RecordSheet';

export interface FlightGroup extends GuideAssignment {
  guideId: string | null;
}

interface AssignGuideSheetProps {
  group: FlightGroup;
  onClose: () => void;
}

/** Assigns the chosen guide to the whole group, including members that a filter hides. */
export function AssignGuideSheet({
  group: { flightId, groupName, guideId },
  onClose,
}: AssignGuideSheetProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const assignGuide = useAssignGuide({ flightId, groupName });

  function saveGuide({ value, label }: Option): void {
    void runAction(
      () => assignGuide(value),
      t('flights.guideAssigned', { name: label, groupName }),
    );
  }

  return (
    <RecordSheet
      title={t('flights.chooseGuide', { groupName })}
      useOptions={useGuideOptions}
      selectedIds={guideId ? [guideId] : []}
      onSelect={saveGuide}
      onClose={onClose}
    />
  );
}
