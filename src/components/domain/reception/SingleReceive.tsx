import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Pilgrim } from '../../../api/generated/api';
import { useAppServices } from '../../../hooks/useAppServices';
import {
  classifyInput,
  type CandidateResult,
  type DocumentType,
  type MissResult,
  type ReceptionInput,
} from '../../../services/reception/classifyInput';
import { AppButton } from '../../ui/AppButton';
import { InlineAlert } from '../../ui/InlineAlert';
import { ModalSheet } from '../../ui/ModalSheet';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SurfaceCard } from '../../ui/SurfaceCard';
import { TextField } from '../../ui/TextField';
import { CandidateList } from './CandidateList';
import { CardScanner } from './CardScanner';
import { openFoundPilgrim } from './openFoundPilgrim';
import { useCodeField } from './useCodeField';
import { useDescribeMiss } from './useDescribeMiss';

const DOCUMENT_TYPES = ['nationalId', 'passportNo'] as const;
const SCANNER_HEIGHT_RATIO = 0.34;

/** The default mode of Receive: a scan or a typed number opens Pilgrim Detail. */
export function SingleReceive(): ReactNode {
  const { t } = useTranslation();
  const services = useAppServices();
  const describeMiss = useDescribeMiss();
  const [documentType, setDocumentType] = useState<DocumentType>('passportNo');
  const [result, setResult] = useState<CandidateResult | MissResult | null>(null);
  const { fieldProps, submitText, focusField } = useCodeField((text) =>
    findPilgrim({ text, documentType }),
  );

  function openPilgrim(pilgrim: Pilgrim): void {
    setResult(null);
    openFoundPilgrim(pilgrim);
  }

  /** Resolves to whether anyone was found. */
  async function findPilgrim(input: ReceptionInput): Promise<boolean> {
    const inputResult = await classifyInput(services, input);
    if (inputResult.kind === 'match') openPilgrim(inputResult.pilgrim);
    else setResult(inputResult);
    if (inputResult.kind === 'match' || inputResult.kind === 'candidates') return true;
    AccessibilityInfo.announceForAccessibility(describeMiss(inputResult).title);
    return false;
  }

  function searchAgain(): void {
    setResult(null);
    focusField();
  }

  return (
    <>
      <CardScanner
        hint={t('reception.pointAtCard')}
        heightRatio={SCANNER_HEIGHT_RATIO}
        onScan={(text) => findPilgrim({ text })}
      />
      {result && result.kind !== 'candidates' && result.kind !== 'invalidFormat' && (
        <InlineAlert
          tone="danger"
          {...describeMiss(result)}
          action={{ label: t('reception.searchAgain'), onPress: searchAgain }}
        />
      )}
      <SurfaceCard>
        <SegmentedControl
          options={DOCUMENT_TYPES.map((value) => ({ value, label: t(`pilgrims.field.${value}`) }))}
          value={documentType}
          onChange={setDocumentType}
        />
        <TextField
          {...fieldProps}
          label={t(`pilgrims.field.${documentType}`)}
          placeholder={t(`reception.placeholder.${documentType}`)}
          icon="card-outline"
          inputMode={documentType === 'nationalId' ? 'numeric' : 'text'}
          error={result?.kind === 'invalidFormat' ? describeMiss(result).message : undefined}
        />
        <AppButton label={t('reception.findPilgrim')} onPress={submitText} />
      </SurfaceCard>
      {result?.kind === 'candidates' && (
        <ModalSheet title={t('reception.choosePilgrim')} onClose={() => setResult(null)}>
          <CandidateList candidates={result} onSelect={openPilgrim} />
        </ModalSheet>
      )}
    </>
  );
}
