import { test } from '../support/browser/screenshotFixtures.ts';

test('sign-in', async ({ app, context, captureState }) => {
  await app.start();
  await app.findText('Send me a code').waitFor();
  await captureState('sign-in');

  await context.setOffline(true);
  await app.enterText('E-mail', 'you@example.com');
  await app.pressButton('Send me a code');
  await app.findText('Sign-in unavailable, retry').waitFor();
  await captureState('sign-in-unavailable');

  await context.setOffline(false);
  await app.pressButton('Send me a code');
  await app.enterText('Six-digit code', '042');
  await captureState('sign-in-code');

  await app.pressButton('Sign in');
  await captureState('sign-in-code-error');
});

test('first sync', async ({ app, page, captureState }) => {
  const heldRequest = new Promise((resolve) => page.route('**/v1/sync/pull', resolve));
  await app.start();
  await app.signIn();
  await app.findText('Welcome').waitFor();
  await captureState('first-sync-loading');

  await (await heldRequest).abort();
  await app.findText('Couldn’t load your account').waitFor();
  await captureState('first-sync-error');
});

test('onboarding', async ({ app, captureState }) => {
  await app.start();
  await app.signIn();
  await app.findText('1 of 3').waitFor();
  await captureState('onboarding-niche');

  await app.enterText('Your niche', 'home fitness '.repeat(5));
  await captureState('onboarding-niche-too-long');

  await app.pressControl('radio', 'Home fitness');
  await app.pressButton('Continue');
  await app.pressControl('checkbox', 'Instagram');
  await app.pressControl('checkbox', 'TikTok');
  await captureState('onboarding-platforms');

  await app.pressButton('Continue');
  await captureState('onboarding-target');
});
