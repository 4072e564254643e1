import { useEffect, useEffectEvent, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToAppError, type AppError } from '../../../shared/api';
import { useDeviceServices } from '../../../shared/device';
import { useConfirmation } from '../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../store';
import { startSession } from '../../../sync';
import { AuthorizationFlow } from '../model/AuthorizationFlow';
import { selectUnsentWorkOwner } from '../model/selectors';

export type SignInFailure = AppError | 'cancelled';

interface SignInController {
  isSigningIn: boolean;
  failure: SignInFailure | null;
  startSignIn(): void;
}

export function useSignIn(): SignInController {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const services = useDeviceServices();
  const requestConfirmation = useConfirmation();
  const serverUrl = useAppSelector((state) => state.serverUrl);
  const unsentWorkOwner = useAppSelector(selectUnsentWorkOwner);
  const [flow] = useState(() => new AuthorizationFlow(services, serverUrl));
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const [isSigningIn, startTransition] = useTransition();

  function runSignInStep(step: () => Promise<void>): void {
    startTransition(() => step().catch((error: unknown) => setFailure(convertToAppError(error))));
  }

  async function confirmUserChange(userId: string): Promise<boolean> {
    if (!unsentWorkOwner || unsentWorkOwner.id === userId) {
      return true;
    }
    return requestConfirmation({
      title: t('otherUser.title', { name: unsentWorkOwner.name }),
      message: t('otherUser.message', { email: unsentWorkOwner.email }),
      confirmLabel: t('otherUser.confirm'),
      isDestructive: true,
    });
  }

  async function completeSignIn(redirectUrl: string): Promise<void> {
    const grant = await flow.consumeRedirect(redirectUrl);
    if (!grant) {
      return;
    }
    // Android can report a closed browser just before it delivers the redirect.
    setFailure(null);
    const { token, profile } = await flow.exchangeGrant(grant);
    if (await confirmUserChange(profile.user.id)) {
      await dispatch(startSession(token, profile));
    }
  }

  function startSignIn(): void {
    setFailure(null);
    runSignInStep(async () => {
      const redirectUrl = await flow.openSignInPage();
      return redirectUrl ? completeSignIn(redirectUrl) : setFailure('cancelled');
    });
  }

  const handleRedirect = useEffectEvent((redirectUrl: string) =>
    runSignInStep(() => completeSignIn(redirectUrl)),
  );
  useEffect(
    () => services.signInBrowser.addRedirectListener((redirectUrl) => handleRedirect(redirectUrl)),
    [services],
  );

  return { isSigningIn, failure, startSignIn };
}
