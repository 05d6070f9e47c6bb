import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Issue } from '../../src/api/generated/api';
import { AppScreen } from '../../src/components/domain/common/AppScreen';
import { DataList } from '../../src/components/domain/common/DataList';
import { IssueCard } from '../../src/components/domain/issues/IssueCard';
import { ConfirmDialog } from '../../src/components/ui/ConfirmDialog';
import { useOpenIssues, useResolveIssue } from '../../src/hooks/useIssues';
import { useRunAction } from '../../src/hooks/useRunAction';

export default function OpenIssuesScreen(): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const issues = useOpenIssues();
  const resolveIssue = useResolveIssue();
  const [issueToResolve, setIssueToResolve] = useState<Issue | null>(null);
  return (
    <AppScreen isScrollable={false} title={t('issues.openIssues')} source={issues}>
      <DataList
        source={issues}
        itemLayout="cards"
        getItemKey={(issue) => issue.id}
        renderItem={(issue) => (
          <IssueCard issue={issue} onResolve={() => setIssueToResolve(issue)} />
        )}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t('issues.noneOpen'),
          message: t('issues.noneOpenHint'),
        }}
      />
      {issueToResolve && (
        <ConfirmDialog
          title={t('issues.resolveTitle')}
          message={t('issues.resolveMessage', { name: issueToResolve.pilgrimName })}
          confirmLabel={t('issues.markResolved')}
          onConfirm={() =>
            runAction(() => resolveIssue(issueToResolve.id), t('pilgrims.event.issueResolved'))
          }
          onClose={() => setIssueToResolve(null)}
        />
      )}
    </AppScreen>
  );
}
