import type { ReactNode } from 'react';
import type { DataSource } from '../../../hooks/useApiQuery';
import { ScreenHeader, type ScreenHeaderProps } from '../../ui/ScreenHeader';
import { ScreenLayout, type ScreenLayoutProps } from '../../ui/ScreenLayout';
import { ConnectionBanner } from '../offline/ConnectionBanner';
import { RejectedOpsBanner } from '../offline/RejectedOpsBanner';
import { navigateBack } from './navigation';

export interface AppScreenProps
  extends ScreenHeaderProps, Omit<ScreenLayoutProps, 'header' | 'onRefresh'> {
  /** The screen's main data: gives pull to refresh, and its age after a failed refresh. */
  source?: DataSource<unknown>;
}

/** The frame of every signed-in screen: header, connection banner, content and footer. */
export function AppScreen({
  title,
  subtitle,
  actions,
  onBack = navigateBack,
  source,
  ...layoutProps
}: AppScreenProps): ReactNode {
  return (
    <ScreenLayout
      {...layoutProps}
      onRefresh={source?.refetch}
      header={
        <>
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            actions={actions}
            onBack={layoutProps.isTabScreen ? undefined : onBack}
          />
          <ConnectionBanner source={source} />
          <RejectedOpsBanner />
        </>
      }
    />
  );
}
