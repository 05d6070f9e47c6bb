import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Flight } from '../../../api/generated/api';
import { useAppServices } from '../../../hooks/useAppServices';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { createScanSession } from '../../../services/reception/scanSession';
import { AppButton } from '../../ui/AppButton';
import { ButtonRow } from '../../ui/ButtonRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionTitle } from '../../ui/SectionTitle';
import { TextField } from '../../ui/TextField';
import { CandidateSheet } from './CandidateSheet';
import { CardScanner } from './CardScanner';
import { FlightProgressCard } from './FlightProgressCard';
import { ScanBanner } from './ScanBanner';
import { ScanListItem } from './ScanListItem';
import { useCodeField } from './useCodeField';

const SCANNER_HEIGHT_RATIO = 0.24;

/** Receives each scanned card of `flight` with no tap. Give it a `key`, so that a new flight starts afresh. */
export function ContinuousReceive({ flight }: { flight: Flight }): ReactNode {
  const { t } = useTranslation();
  const services = useAppServices();
  const isActive = useIsScreenActive();
  const [{ store, handleInput }] = useState(() => createScanSession(services, flight.id));
  const { scans, decision } = useStore(store);
  const { fieldProps } = useCodeField((text) => handleInput(text).then(() => true));

  useEffect(
    () => (isActive ? services.device.scanFeedback.keepScreenAwake() : undefined),
    [isActive, services],
  );

  const bannerScan = decision?.kind === 'otherFlight' ? undefined : scans[0];
  const listedScans = scans.filter((scan) => scan !== bannerScan);
  return (
    <>
      <CardScanner
        hint={t(decision ? 'reception.waitingForDecision' : 'reception.readyForNextCard')}
        heightRatio={SCANNER_HEIGHT_RATIO}
        onScan={handleInput}
      />
      {decision?.kind === 'otherFlight' && (
        <ScanBanner outcome={decision}>
          <ButtonRow>
            <AppButton
              isCompact
              label={t('reception.receiveAnyway')}
              onPress={() => decision.resolve(decision.pilgrim)}
            />
            <AppButton
              isCompact
              variant="secondary"
              label={t('reception.skip')}
              onPress={() => decision.resolve(null)}
            />
          </ButtonRow>
        </ScanBanner>
      )}
      {decision?.kind === 'candidates' && (
        <CandidateSheet
          candidates={decision}
          onSelect={decision.resolve}
          onClose={() => decision.resolve(null)}
        />
      )}
      {bannerScan && <ScanBanner outcome={bannerScan} />}
      <FlightProgressCard flight={flight} />
      <TextField
        {...fieldProps}
        label={t('reception.typeOrScan')}
        placeholder={t('reception.typeOrScan')}
        icon="barcode-outline"
      />
      {listedScans.length > 0 && <SectionTitle title={t('reception.lastScans')} />}
      <RowGroup>
        {listedScans.map((scan) => (
          <ScanListItem key={scan.id} scan={scan} />
        ))}
      </RowGroup>
    </>
  );
}
