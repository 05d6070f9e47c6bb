import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionError } from '../../../api/errors';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { InlineAlert } from '../../ui/InlineAlert';
import { DataList, type DataListProps } from '../common/DataList';
import { useDataAge } from '../offline/useDataAge';

/** A housing list whose `source` its screen does not have, and which reports a failed refresh itself. */
export function LiveDataList<TItem>(listProps: DataListProps<TItem>): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useErrorMessages();
  const { error, refetch } = listProps.source;
  const dataAge = useDataAge(listProps.source);
  return (
    <>
      {!!error && !!dataAge && (
        <InlineAlert
          tone="danger"
          title={
            error instanceof ConnectionError ? t('errors.connectionNeeded') : describeError(error)
          }
          message={dataAge}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      <DataList {...listProps} />
    </>
  );
}
