import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../../../../src/components/domain/common/AppScreen';
import { PendingDataPlaceholder } from '../../../../src/components/domain/common/PendingDataPlaceholder';
import { PilgrimActions } from '../../../../src/components/domain/pilgrims/PilgrimActions';
import { PilgrimCard } from '../../../../src/components/domain/pilgrims/PilgrimCard';
import { PilgrimFields } from '../../../../src/components/domain/pilgrims/PilgrimFields';
import { PilgrimHistory } from '../../../../src/components/domain/pilgrims/PilgrimHistory';
import { ReceivedAlert } from '../../../../src/components/domain/pilgrims/ReceivedAlert';
import { AppText } from '../../../../src/components/ui/AppText';
import { InlineAlert } from '../../../../src/components/ui/InlineAlert';
import { SectionTitle } from '../../../../src/components/ui/SectionTitle';
import { SurfaceCard } from '../../../../src/components/ui/SurfaceCard';
import { usePilgrim } from '../../../../src/hooks/usePilgrims';

export default function PilgrimDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, origin } = useLocalSearchParams<{ id: string; origin?: 'lookup' }>();
  const source = usePilgrim(id);
  const pilgrim = source.data;
  const [hasMarkedReceived, setHasMarkedReceived] = useState(false);
  return (
    <AppScreen
      title={t('pilgrims.title')}
      source={source}
      footer={
        pilgrim && <PilgrimActions pilgrim={pilgrim} onReceive={() => setHasMarkedReceived(true)} />
      }
    >
      {pilgrim ? (
        <>
          <PilgrimCard pilgrim={pilgrim} />
          {(origin === 'lookup' || hasMarkedReceived) && (
            <ReceivedAlert pilgrim={pilgrim} hasMarkedReceived={hasMarkedReceived} />
          )}
          {pilgrim.needsWheelchair && (
            <InlineAlert
              tone="warning"
              icon="accessibility"
              title={t('pilgrims.field.needsWheelchair')}
            />
          )}
          <PilgrimFields pilgrim={pilgrim} />
          {pilgrim.notes !== '' && (
            <>
              <SectionTitle title={t('pilgrims.notes')} />
              <SurfaceCard>
                <AppText>{pilgrim.notes}</AppText>
              </SurfaceCard>
            </>
          )}
          <PilgrimHistory pilgrim={pilgrim} />
        </>
      ) : (
        <PendingDataPlaceholder source={source} />
      )}
    </AppScreen>
  );
}
