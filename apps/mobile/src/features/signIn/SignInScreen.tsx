import { emailSchema, RESEND_DELAY_SECONDS } from '@creator-planner/core/api/auth';
import { hasErrorCode } from '@creator-planner/core/api/errors';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useSessionState } from '../../data/session/SessionContext.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Note } from '../../ui/Note.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { createStyles } from '../../ui/theme.ts';
import { radii, spacing } from '../../ui/tokens.ts';

import { SignInIllustration } from './SignInIllustration.tsx';
import { useSignInRequest } from './useSignInRequest.ts';

/** On a shorter screen the illustration would push the field out of view. */
const MIN_ILLUSTRATED_HEIGHT = 740;

/** Within the resend delay the code that was just sent is still valid, so the creator can enter it. */
function ignoreResendDelay(error: unknown): void {
  if (hasErrorCode(error, 'rate_limited') && error.retryAfterSeconds === RESEND_DELAY_SECONDS)
    return;
  throw error;
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const session = useSessionState();
  const expiredEmail = session.status === 'signedOut' ? session.expiredEmail : null;
  const [emailText, setEmailText] = useState(expiredEmail ?? '');
  const { isPending, errorMessage, setErrorMessage, sendRequest } = useSignInRequest();

  function requestCode(): void {
    const { data: email } = emailSchema.safeParse(emailText);
    if (email === undefined)
      return setErrorMessage('Enter an e-mail address like you@example.com.');

    void sendRequest(async (api) => {
      await api.requestCode(email).catch(ignoreResendDelay);
      navigation.navigate('SignInCode', { email });
    });
  }

  const footer = (
    <>
      <Button label="Send me a code" isLoading={isPending} onPress={requestCode} />
      <Note text="No password. We e-mail you six digits." />
    </>
  );

  return (
    <Screen hasHeader={false} footer={footer}>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && <SignInIllustration />}

      <View accessible role="heading" style={styles.headline}>
        <Text variant="title">Know what to post</Text>
        <View style={styles.highlight}>
          <Text variant="title" color="onAccent">
            today
          </Text>
        </View>
      </View>

      {expiredEmail === null ? (
        <Text variant="editor" color="textSecondary">
          Trends in your niche, turned into posts you’re proud to publish.
        </Text>
      ) : (
        <Banner
          icon={LockKeyhole}
          message="You were signed out. Sign in to pick up where you left off."
        />
      )}

      <TextField
        label="E-mail"
        placeholder="you@example.com"
        value={emailText}
        error={errorMessage}
        onChangeText={(text) => {
          setEmailText(text);
          setErrorMessage(null);
        }}
        onSubmitEditing={requestCode}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  headline: { alignItems: 'flex-start', marginTop: spacing.md },
  highlight: {
    paddingHorizontal: 6,
    paddingBottom: 2,
    borderRadius: radii.badge,
    backgroundColor: colors.accent,
  },
}));
