import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  NATIONAL_ID_PATTERN,
  normalizeIdentifier,
  PASSPORT_NO_PATTERN,
} from '../../../server/src/rules/identifiers';
import type { Pilgrim } from '../../../src/api/generated/api';
import { AppScreen } from '../../../src/components/domain/common/AppScreen';
import { PilgrimListItem } from '../../../src/components/domain/pilgrims/PilgrimListItem';
import { CardScanner } from '../../../src/components/domain/reception/CardScanner';
import {
  ManualLookupCard,
  type DocumentType,
} from '../../../src/components/domain/reception/ManualLookupCard';
import { InlineAlert } from '../../../src/components/ui/InlineAlert';
import { ModalSheet } from '../../../src/components/ui/ModalSheet';
import { RowGroup } from '../../../src/components/ui/RowGroup';
import { usePilgrimLookup } from '../../../src/hooks/usePilgrimLookup';

const SCANNER_HEIGHT = 290;
const DOCUMENT_PATTERNS = { nationalId: NATIONAL_ID_PATTERN, passportNo: PASSPORT_NO_PATTERN };

export default function ReceiveScreen(): ReactNode {
  const { t } = useTranslation();
  const lookUp = usePilgrimLookup();
  const [matches, setMatches] = useState<Pilgrim[]>([]);
  const [missMessage, setMissMessage] = useState<string | null>(null);

  function openPilgrim(pilgrim: Pilgrim): void {
    setMatches([]);
    router.navigate(`/pilgrims/${pilgrim.id}?origin=lookup`);
  }

  async function findPilgrim(text: string, documentType?: DocumentType): Promise<boolean> {
    const { pilgrims, scope } = await lookUp(text);
    const [firstMatch] = pilgrims;
    const isMalformed =
      documentType && !DOCUMENT_PATTERNS[documentType].test(normalizeIdentifier(text));
    setMissMessage(
      firstMatch
        ? null
        : t(isMalformed ? `pilgrims.format.${documentType}` : `reception.missHint.${scope}`),
    );
    if (pilgrims.length > 1) setMatches(pilgrims);
    else if (firstMatch) openPilgrim(firstMatch);
    return firstMatch !== undefined;
  }

  return (
    <AppScreen isTabScreen title={t('reception.title')}>
      <CardScanner
        hint={t('reception.pointAtCard')}
        height={SCANNER_HEIGHT}
        onScan={async (text) => void (await findPilgrim(text))}
      />
      {missMessage !== null && (
        <InlineAlert
          tone="danger"
          title={t('reception.noPilgrimFound')}
          message={missMessage}
          action={{ label: t('reception.searchAgain'), onPress: () => setMissMessage(null) }}
        />
      )}
      <ManualLookupCard onSubmit={findPilgrim} />
      {matches.length > 0 && (
        <ModalSheet title={t('reception.choosePilgrim')} onClose={() => setMatches([])}>
          <RowGroup>
            {matches.map((pilgrim) => (
              <PilgrimListItem key={pilgrim.id} pilgrim={pilgrim} showsTrip onPress={openPilgrim} />
            ))}
          </RowGroup>
        </ModalSheet>
      )}
    </AppScreen>
  );
}
