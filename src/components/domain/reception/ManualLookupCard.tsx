import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../ui/AppButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SurfaceCard } from '../../ui/SurfaceCard';
import { TextField } from '../../ui/TextField';

export type DocumentType = 'nationalId' | 'passportNo';

interface ManualLookupCardProps {
  onSubmit: (text: string, documentType: DocumentType) => Promise<boolean>;
}

export function ManualLookupCard({ onSubmit }: ManualLookupCardProps): ReactNode {
  const { t } = useTranslation();
  const [documentType, setDocumentType] = useState<DocumentType>('passportNo');
  const [text, setText] = useState('');

  async function submitText(submittedText: string): Promise<void> {
    if (await onSubmit(submittedText, documentType)) setText('');
  }

  return (
    <SurfaceCard>
      <SegmentedControl
        options={(['nationalId', 'passportNo'] as const).map((value) => ({
          value,
          label: t(`pilgrims.field.${value}`),
        }))}
        value={documentType}
        onChange={setDocumentType}
      />
      <TextField
        label={t(`pilgrims.field.${documentType}`)}
        placeholder={t(`reception.placeholder.${documentType}`)}
        isLabelHidden
        isClearable
        icon="card-outline"
        contentKind="code"
        inputMode={documentType === 'nationalId' ? 'numeric' : 'text'}
        returnKeyType="search"
        submitBehavior="submit"
        value={text}
        onChangeText={setText}
        onSubmitEditing={({ nativeEvent }) => void submitText(nativeEvent.text)}
      />
      <AppButton label={t('reception.findPilgrim')} onPress={() => submitText(text)} />
    </SurfaceCard>
  );
}
