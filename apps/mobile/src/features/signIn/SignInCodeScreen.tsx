import { CODE_LIFETIME_MINUTES, SIGN_IN_CODE_LENGTH } from '@creator-planner/core/api/auth';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';

import { useSessionController } from '../../data/session/SessionContext.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Note } from '../../ui/Note.tsx';
import { PageTitle } from '../../ui/PageTitle.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { showToast } from '../../ui/toast.ts';
import { useAnnouncement } from '../../ui/useAnnouncement.ts';

import { CodeInput } from './CodeInput.tsx';
import { ResendButton } from './ResendButton.tsx';
import { useSignInRequest } from './useSignInRequest.ts';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const { signIn } = useSessionController();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const { isPending, errorMessage, setErrorMessage, sendRequest } = useSignInRequest();
  useAnnouncement(errorMessage);

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < SIGN_IN_CODE_LENGTH) return setErrorMessage('Enter all six digits.');

    void sendRequest(async (api) => {
      const { token, uid } = await api.createSession({ email, code: submittedCode });
      await signIn({ userId: uid, email, token });
    });
  }

  function changeCode(nextCode: string): void {
    if (nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode(): void {
    void sendRequest(async (api) => {
      await api.requestCode(email);
      setCode('');
      setResendCount(resendCount + 1);
      showToast({ message: 'New code sent' });
    });
  }

  const footer = (
    <>
      <Button label="Sign in" isLoading={isPending} onPress={() => submitCode(code)} />
      <ResendButton key={resendCount} onPress={resendCode} />
    </>
  );

  return (
    <Screen footer={footer}>
      <PageTitle title="Check your e-mail">
        We sent six digits to <Text variant="rowTitle">{email}</Text>. They work for{' '}
        {CODE_LIFETIME_MINUTES} minutes.
      </PageTitle>
      <CodeInput code={code} hasError={errorMessage !== null} onChange={changeCode} />
      {errorMessage !== null && <Note icon={CircleAlert} color="danger" text={errorMessage} />}
    </Screen>
  );
}
