import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';
import type { MissResult } from '../../../services/reception/classifyInput';

interface MissDescription {
  title: string;
  message: string;
}

export function useDescribeMiss(): (miss: MissResult) => MissDescription {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatters();
  return (miss) => {
    const title = t('reception.noPilgrimFound');
    switch (miss.kind) {
      case 'notFound':
        return { title, message: t(`reception.missHint.${miss.scope}`) };
      case 'invalidFormat':
        return { title, message: t(`pilgrims.format.${miss.documentType}`) };
      case 'unrecognized':
        return { title, message: t('reception.unrecognized') };
      case 'passNameNotFound':
        return {
          title,
          message: t('reception.passNameNotFound', { name: miss.boardingPass.passengerName }),
        };
      case 'passForUnlistedFlight': {
        const leg = miss.boardingPass.legs.at(-1);
        const flight =
          leg && joinDetails(leg.flightCode, formatDate(leg.departureDate, 'shortDate'));
        return {
          title: t('reception.passNotToday'),
          message: t('reception.passNotTodayHint', { flight }),
        };
      }
    }
  };
}
