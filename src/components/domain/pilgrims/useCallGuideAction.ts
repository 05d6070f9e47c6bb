import { useTranslation } from 'react-i18next';
import type { Pilgrim } from '../../../api/generated/api';
import { useAppServices } from '../../../hooks/useAppServices';
import { useRunAction } from '../../../hooks/useRunAction';
import type { IconAction } from '../../ui/IconButton';

/** Returns the action that dials the pilgrim's guide, or undefined without a phone number. */
export function useCallGuideAction(pilgrim: Pilgrim | undefined): IconAction | undefined {
  const { t } = useTranslation();
  const { systemLinks } = useAppServices().device;
  const runAction = useRunAction();
  if (!pilgrim?.guidePhone) return undefined;
  const url = `tel:${pilgrim.guidePhone.replace(/[^\d+]/g, '')}`;
  return {
    icon: 'call',
    label: t('pilgrims.callGuide', { name: pilgrim.guideName }),
    onPress: () => void runAction(() => systemLinks.openUrl(url)),
  };
}
