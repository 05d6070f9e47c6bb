import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInForm } from '../../src/components/domain/auth/SignInForm';
import { useSession } from '../../src/hooks/useSession';

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const hasExpired = useSession((session) => session.hasExpired);
  return <SignInForm notice={hasExpired ? t('errors.codes.UNAUTHENTICATED') : undefined} />;
}
