import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../shared/api';
import { Notice } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import type { SignInFailure } from '../hooks/useSignIn';

/** Explains `failure`, or else why the previous session ended. */
export function SignInNotice({ failure }: { failure: SignInFailure | null }): ReactNode {
  const { t } = useTranslation(['auth', 'errors']);
  const endReason = useAppSelector((state) => state.session.endReason);

  if (failure === 'cancelled') {
    return <Notice message={t('cancelled')} />;
  }
  if (failure) {
    // A 400 is an OAuth protocol error, such as an expired code, and its message is for developers.
    return <Notice tone="negative" message={failure.status === 400 ? t('failed') : describeError(failure)} />;
  }
  if (endReason === 'notAuthorized') {
    return <Notice tone="negative" message={t('errors:membership_required')} />;
  }
  return endReason === 'expired' && <Notice tone="warning" message={t('expired')} />;
}
