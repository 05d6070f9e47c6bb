import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareRoomingList, type RoomingList } from '../../../hooks/useRoomingList';
import { useRunAction } from '../../../hooks/useRunAction';
import type { ShareFormat } from '../../../services/housing/shareTable';
import { AppButton } from '../../ui/AppButton';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { ModalSheet } from '../../ui/ModalSheet';
import { useDisclosure } from '../../ui/useDisclosure';

/** A header action that shares `list` as a PDF or a CSV file. */
export function RoomingListButton({ list }: { list: RoomingList }): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const shareRoomingList = useShareRoomingList();
  const sheet = useDisclosure();

  async function shareAs(format: ShareFormat): Promise<void> {
    await runAction(() => shareRoomingList(list, format));
    sheet.close();
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('housing.roomingList.share')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ModalSheet
          title={t(list.isDraft ? 'housing.roomingList.draftTitle' : 'housing.roomingList.title')}
          onClose={sheet.close}
        >
          <AppText color="textMuted">{t('housing.roomingList.hint')}</AppText>
          <AppButton
            icon="document-text-outline"
            label={t('housing.roomingList.pdf')}
            onPress={() => shareAs('pdf')}
          />
          <AppButton
            variant="secondary"
            icon="grid-outline"
            label={t('housing.roomingList.csv')}
            onPress={() => shareAs('csv')}
          />
        </ModalSheet>
      )}
    </>
  );
}
