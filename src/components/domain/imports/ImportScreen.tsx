import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_IMPORT_ROWS } from '../../../../server/src/rules/limits';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { usePickImportFile, useShareCsv } from '../../../hooks/useImport';
import { useRunAction } from '../../../hooks/useRunAction';
import { TEMPLATE_HEADERS } from '../../../services/import/importExports';
import type { ImportFile } from '../../../services/import/importFile';
import type { ImportKind } from '../../../services/import/importRequest';
import { AppButton } from '../../ui/AppButton';
import { InlineAlert } from '../../ui/InlineAlert';
import { ListItem } from '../../ui/ListItem';
import { RowGroup } from '../../ui/RowGroup';
import { AppScreen } from '../common/AppScreen';
import { ImportPreviewScreen } from './ImportPreviewScreen';

/** Asks for a file, then shows its preview. */
export function ImportScreen({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useErrorMessages();
  const runAction = useRunAction();
  const shareCsv = useShareCsv();
  const pickImportFile = usePickImportFile();
  const [file, setFile] = useState<ImportFile | null>(null);
  const [refusal, setRefusal] = useState<unknown>(null);

  function chooseFile(): Promise<void> {
    setRefusal(null);
    return pickImportFile().then(setFile, setRefusal);
  }

  if (file)
    return <ImportPreviewScreen kind={kind} file={file} onCloseFile={() => setFile(null)} />;
  return (
    <AppScreen
      title={t(`imports.${kind}.title`)}
      footer={
        <>
          {refusal !== null && <InlineAlert tone="danger" title={describeError(refusal)} />}
          <AppButton
            icon="folder-open-outline"
            label={t('imports.chooseFile')}
            onPress={chooseFile}
          />
        </>
      }
    >
      <RowGroup>
        <ListItem
          icon="document-text-outline"
          title={t('imports.start.formats')}
          subtitle={t('imports.start.formatsHint', { maxRows: MAX_IMPORT_ROWS })}
        />
        <ListItem
          icon="grid-outline"
          title={t('imports.start.columns')}
          subtitle={t(`imports.${kind}.columnsHint`)}
        />
        <ListItem
          icon="eye-outline"
          title={t('imports.start.preview')}
          subtitle={t(`imports.${kind}.updateHint`)}
        />
      </RowGroup>
      <AppButton
        variant="secondary"
        icon="share-outline"
        label={t('imports.shareTemplate')}
        onPress={() => runAction(() => shareCsv(`${kind}-template`, [TEMPLATE_HEADERS[kind]]))}
      />
    </AppScreen>
  );
}
