import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportResult } from '../../../../src/api/generated/api';
import { AppScreen } from '../../../../src/components/domain/common/AppScreen';
import { navigateBack } from '../../../../src/components/domain/common/navigation';
import { useFlightOptions } from '../../../../src/components/domain/common/recordOptions';
import { RecordField } from '../../../../src/components/domain/forms/RecordField';
import { AppButton } from '../../../../src/components/ui/AppButton';
import { ListItem } from '../../../../src/components/ui/ListItem';
import type { Option } from '../../../../src/components/ui/OptionSheet';
import { RowGroup } from '../../../../src/components/ui/RowGroup';
import { StatTile } from '../../../../src/components/ui/StatTile';
import {
  useImportPilgrims,
  usePickManifestFile,
  type ManifestFile,
} from '../../../../src/hooks/usePilgrimImport';
import { useRunAction } from '../../../../src/hooks/useRunAction';
import { layout } from '../../../../src/theme/layout';

export default function ImportPilgrimsScreen(): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const pickManifestFile = usePickManifestFile();
  const importPilgrims = useImportPilgrims();
  const [flight, setFlight] = useState<Option | null>(null);
  const [preview, setPreview] = useState<{ file: ManifestFile; result: ImportResult } | null>(null);

  async function loadPreview(
    file: ManifestFile | null | undefined,
    selectedFlight: Option | null,
  ): Promise<void> {
    setFlight(selectedFlight);
    if (file)
      setPreview({
        file,
        result: await importPilgrims({
          rows: file.rows,
          defaults: { flightId: selectedFlight?.value },
          dryRun: true,
        }),
      });
  }

  async function saveImport({ rows }: ManifestFile): Promise<void> {
    if (
      await runAction(
        () =>
          importPilgrims({ rows, defaults: { flightId: flight?.value }, skipInvalidRows: true }),
        t('common.saved'),
      )
    )
      navigateBack();
  }

  return (
    <AppScreen
      title={t('imports.pilgrimsTitle')}
      subtitle={preview?.file.name}
      footer={
        preview && (
          <AppButton
            label={t('imports.savePilgrims', {
              count: preview.result.createdCount + preview.result.updatedCount,
            })}
            onPress={() => saveImport(preview.file)}
          />
        )
      }
    >
      <AppButton
        variant="secondary"
        icon="document-attach-outline"
        label={t('imports.chooseFile')}
        onPress={() => runAction(async () => loadPreview(await pickManifestFile(), flight))}
      />
      <RecordField
        label={t('pilgrims.field.flight')}
        useOptions={useFlightOptions}
        value={flight}
        onChange={(option) => void runAction(() => loadPreview(preview?.file, option))}
      />
      {preview && (
        <View style={layout.wrappingRow}>
          <StatTile
            icon="add-circle-outline"
            label={t('imports.new')}
            value={preview.result.createdCount}
          />
          <StatTile
            icon="create-outline"
            label={t('imports.changed')}
            value={preview.result.updatedCount}
          />
          <StatTile
            icon="checkmark-circle-outline"
            label={t('imports.unchanged')}
            value={preview.result.unchangedCount}
          />
        </View>
      )}
      <RowGroup>
        {preview?.result.errors.map(({ rowNumber, code }) => (
          <ListItem
            key={rowNumber}
            title={t('imports.row', { rowNumber })}
            subtitle={t(`imports.rowError.${code === 'REQUIRED' ? code : 'INVALID_VALUE'}`)}
          />
        ))}
      </RowGroup>
    </AppScreen>
  );
}
