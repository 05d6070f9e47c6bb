import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiRequestError } from '../../../api/errors';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useFileImport } from '../../../hooks/useImport';
import { useFormatters } from '../../../i18n/useFormatters';
import type { ImportFile } from '../../../services/import/importFile';
import type { ImportKind } from '../../../services/import/importRequest';
import { CsvQuoteError } from '../../../services/import/parseCsvFile';
import { IconButton } from '../../ui/IconButton';
import { AppScreen } from '../common/AppScreen';
import { DataList } from '../common/DataList';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { ImportCounts } from './ImportCounts';
import { ImportFooter } from './ImportFooter';
import { ImportNotice } from './ImportNotice';
import { ImportSettingsCard } from './ImportSettingsCard';
import { PreviewRowItem } from './PreviewRowItem';
import { listPreviewSections, type PreviewSection } from './previewSections';
import { ShareErrorsButton } from './ShareErrorsButton';
import { useImportText } from './useImportText';

interface ImportPreviewScreenProps {
  kind: ImportKind;
  file: ImportFile;
  onCloseFile: () => void;
}

export function ImportPreviewScreen({
  kind,
  file,
  onCloseFile,
}: ImportPreviewScreenProps): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { describeError } = useErrorMessages();
  const importText = useImportText();
  const fileImport = useFileImport(kind, file);
  const [sectionName, setSectionName] = useState<PreviewSection['name']>();
  const { source, settings, activity } = fileImport;
  const hasEdits = [settings.columnMappings, settings.valueMappings, settings.matchAnswers].some(
    (entries) => entries.length > 0,
  );
  const { discardDialog, confirmDiscard, releaseGuard } = useDiscardGuard(
    hasEdits && activity !== 'saving',
  );
  const preview = source.data?.preview;
  const sections = listPreviewSections(source.data);
  const section = sections.find(({ name }) => name === sectionName) ?? sections[0];
  const listRows = section?.rows.map((row, index) => ({
    ...row,
    key: `${section.name}-${index}`,
    tone: section.tone,
  }));
  // Retrying cannot help a file that is itself at fault.
  const isFileRefused =
    source.error instanceof CsvQuoteError ||
    (source.error instanceof ApiRequestError && [413, 422].includes(source.error.status));

  return (
    <AppScreen
      isScrollable={false}
      title={t(`imports.${kind}.title`)}
      subtitle={joinDetails(
        file.name,
        preview && t('imports.rowCount', { count: preview.rowCount }),
      )}
      actions={
        <IconButton
          icon="folder-open-outline"
          label={t('imports.chooseAnotherFile')}
          onPress={() => confirmDiscard(onCloseFile)}
        />
      }
      footer={!source.error && <ImportFooter fileImport={fileImport} onSaved={releaseGuard} />}
    >
      <DataList
        source={{ ...source, data: isFileRefused ? [] : listRows }}
        getItemKey={(row) => row.key}
        renderItem={(row) => <PreviewRowItem row={row} tone={row.tone} importText={importText} />}
        empty={{
          icon: 'document-outline',
          tone: 'danger',
          title: t('imports.fileRefused'),
          message: describeError(source.error),
          action: {
            label: t('imports.chooseAnotherFile'),
            onPress: () => confirmDiscard(onCloseFile),
          },
        }}
        header={
          <>
            <ImportSettingsCard fileImport={fileImport} />
            {source.data && preview && section && (
              <>
                <ImportNotice fileImport={fileImport} result={source.data} preview={preview} />
                <ImportCounts
                  result={source.data}
                  sections={sections}
                  section={section}
                  onSelect={setSectionName}
                />
                {section.name === 'errors' && (
                  <ShareErrorsButton
                    fileImport={fileImport}
                    result={source.data}
                    preview={preview}
                  />
                )}
              </>
            )}
          </>
        }
      />
      {discardDialog}
    </AppScreen>
  );
}
