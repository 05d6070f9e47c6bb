import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Flight } from '../../../api/generated/api';
import { useAppServices } from '../../../hooks/useAppServices';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { createScanSession } from '../../../services/reception/scanSession';
import { RowGroup } from '../../ui/RowGroup';
import { SectionTitle } from '../../ui/SectionTitle';
import { TextField } from '../../ui/TextField';
import { CardScanner } from './CardScanner';
import { FlightProgressCard } from './FlightProgressCard';
import { ScanBanner } from './ScanBanner';
import { ScanListItem } from './ScanListItem';
import { ScanQuestionCard } from './ScanQuestionCard';
import { useCodeField } from './useCodeField';

const SCANNER_HEIGHT_RATIO = 0.24;

/** Receives each scanned card of `flight` with no tap. Give it a `key`, so that a new flight starts afresh. */
export function ContinuousReceive({ flight }: { flight: Flight }): ReactNode {
  const { t } = useTranslation();
  const services = useAppServices();
  const isActive = useIsScreenActive();
  const [session] = useState(() => createScanSession(services, flight.id));
  const { scans, questions, pendingLookupCount } = useStore(session.store);
  const [latestScan, ...earlierScans] = scans;

  function acceptInput(text: string): Promise<boolean> {
    session.handleInput(text);
    return Promise.resolve(true);
  }
  const { fieldProps } = useCodeField(acceptInput);

  useEffect(
    () => (isActive ? services.device.scanFeedback.keepScreenAwake() : undefined),
    [isActive, services],
  );

  return (
    <>
      <CardScanner
        hint={t(pendingLookupCount > 0 ? 'reception.checking' : 'reception.readyForNextCard')}
        heightRatio={SCANNER_HEIGHT_RATIO}
        onScan={acceptInput}
      />
      {questions.map((question) => (
        <ScanQuestionCard
          key={question.text}
          question={question}
          onAnswer={(pilgrim) => session.answerQuestion(question, pilgrim)}
        />
      ))}
      {latestScan && <ScanBanner outcome={latestScan} />}
      <FlightProgressCard flight={flight} />
      <TextField
        {...fieldProps}
        label={t('reception.typeOrScan')}
        placeholder={t('reception.typeOrScan')}
        icon="barcode-outline"
      />
      {earlierScans.length > 0 && <SectionTitle title={t('reception.lastScans')} />}
      <RowGroup>
        {earlierScans.map((scan) => (
          <ScanListItem key={scan.id} scan={scan} />
        ))}
      </RowGroup>
    </>
  );
}
