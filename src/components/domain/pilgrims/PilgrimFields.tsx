import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pilgrim } from '../../../api/generated/api';
import { useRelativeDates } from '../../../hooks/useRelativeDates';
import { useFormatters } from '../../../i18n/useFormatters';
import { DetailRow } from '../../ui/DetailRow';
import { RowGroup } from '../../ui/RowGroup';
import { useCallGuideAction } from './useCallGuideAction';

export function PilgrimFields({ pilgrim }: { pilgrim: Pilgrim }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatters();
  const { formatRecentTime } = useRelativeDates();
  const callGuideAction = useCallGuideAction(pilgrim);
  const {
    passportNo,
    nationalId,
    cardCode,
    flightCode,
    flightArrivalAt,
    arrivalDate,
    familyCode,
    hotelCity,
    roomNumber,
  } = pilgrim;
  return (
    <RowGroup>
      {passportNo && <DetailRow label={t('pilgrims.field.passportNo')} value={passportNo} isCode />}
      {nationalId && <DetailRow label={t('pilgrims.field.nationalId')} value={nationalId} isCode />}
      {cardCode && <DetailRow label={t('pilgrims.field.cardCode')} value={cardCode} isCode />}
      <DetailRow
        label={t('pilgrims.field.flight')}
        value={
          flightArrivalAt
            ? joinDetails(flightCode, formatRecentTime(flightArrivalAt))
            : t('pilgrims.noFlight')
        }
      />
      {arrivalDate && (
        <DetailRow
          label={t('pilgrims.field.arrivalDate')}
          value={formatDate(arrivalDate, 'fullDate')}
        />
      )}
      <DetailRow
        label={t('pilgrims.field.groupName')}
        value={joinDetails(pilgrim.groupName ?? t('pilgrims.individual'))}
      />
      {familyCode && (
        <DetailRow label={t('pilgrims.field.familyCode')} value={joinDetails(familyCode)} />
      )}
      <DetailRow
        label={t('pilgrims.field.guide')}
        value={pilgrim.guideName ?? t('pilgrims.noGuide')}
        action={callGuideAction}
      />
      {hotelCity && (
        <DetailRow
          label={t('housing.hotel')}
          value={joinDetails(pilgrim.hotelName, t(`housing.cityName.${hotelCity}`))}
        />
      )}
      <DetailRow
        label={t('housing.room')}
        value={roomNumber ?? t('pilgrims.notHoused')}
        isCode={roomNumber !== null}
      />
    </RowGroup>
  );
}
