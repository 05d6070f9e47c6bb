import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppServices } from '../../../hooks/useAppServices';
import { useRunAction } from '../../../hooks/useRunAction';
import { spacing } from '../../../theme/tokens';
import { AppButton } from '../../ui/AppButton';
import { ButtonRow } from '../../ui/ButtonRow';
import { IconTile } from '../../ui/IconTile';
import { ListItem } from '../../ui/ListItem';
import { SurfaceCard } from '../../ui/SurfaceCard';

export function CameraDeniedCard({
  requestAccess,
}: {
  requestAccess?: () => Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const { systemLinks } = useAppServices().device;
  const runAction = useRunAction();
  return (
    <SurfaceCard style={styles.card}>
      <ListItem
        leading={<IconTile icon="videocam-off-outline" tone="warning" />}
        title={t('reception.cameraDenied')}
        subtitle={t('reception.typeInstead')}
      />
      <ButtonRow>
        {requestAccess && (
          <AppButton
            variant="secondary"
            isCompact
            label={t('reception.allowCamera')}
            onPress={requestAccess}
          />
        )}
        <AppButton
          variant="secondary"
          isCompact
          label={t('reception.openSettings')}
          onPress={() => runAction(systemLinks.openAppSettings)}
        />
      </ButtonRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: spacing.tight } });
