import { test } from '../support/browser/screenshotFixtures.ts';
import { buildAudit } from '../support/builders.ts';

import { LIVED_IN_ACCOUNT } from './accounts/livedInAccount.ts';
import { LONG_TEXT_ACCOUNT } from './accounts/longTextAccount.ts';

const EARLIER_AUDIT = buildAudit({
  draftId: 'carousel',
  createdAt: '2027-01-02T09:00:00.000Z',
  ...{ hook: 8, clarity: 13, retention: 8, creatorScore: 53 },
  improvements: [
    {
      area: 'hook',
      text: 'Lead with the problem',
      originalText: 'Hi everyone!',
      suggestedEdit: 'Stiff by lunchtime? Start here.',
    },
    {
      area: 'clarity',
      text: 'Say how long to hold it',
      originalText: 'look behind you.',
      suggestedEdit: 'look behind you for five breaths.',
    },
  ],
});
const ACCOUNT = { ...LIVED_IN_ACCOUNT, audits: [...LIVED_IN_ACCOUNT.audits, EARLIER_AUDIT] };

async function openAuditSource(app, account) {
  await app.launch(account);
  await app.openTab('Create');
  await app.pressButton('Post Audit');
}

test('audit', async ({ app, captureState }) => {
  await openAuditSource(app, ACCOUNT);
  await captureState('audit-source');

  await app.pressButton(/Your back isn’t tired/);
  await captureState('audit');

  await app.pressButton('Apply');
  await captureState('audit-applied');

  await app.pressButton('Audit history');
  await captureState('audit-history');

  await app.pressControl('radio', /score 53/);
  await app.findText('Earlier audit').waitFor();
  await captureState('audit-earlier');
});

test('audit run', async ({ app, server, captureState }) => {
  await openAuditSource(app, ACCOUNT);
  server.generator.pauseNextCall();
  await app.pressButton(/The towel workout/);
  await app.findText('Ask one question').waitFor();
  await captureState('audit-streaming');

  await app.pressButton('Stop');
  await captureState('audit-stopped');

  await app.pressButton('Retry');
  await app.findText('3 improvements').waitFor();
  await captureState('audit-first');

  await app.findControl('button', 'Report').scrollIntoViewIfNeeded();
  await captureState('audit-improvements');
});

test('audit failures', async ({ app, server, context, captureState }) => {
  await openAuditSource(app, ACCOUNT);
  await app.pressButton(/30 Days, No Gym/);

  for (const code of ['busy', 'timeout', 'unparseable', 'refused']) {
    server.generator.failNextCall(code);
    await app.pressButton('Audit again');
    await app.findControl('button', 'Retry').waitFor();
    await captureState(`audit-${code}`);
  }

  await context.setOffline(true);
  await captureState('audit-offline');
});

test('audit pasted text', async ({ app, context, captureState }) => {
  await openAuditSource(app);
  await captureState('audit-paste-empty');

  await app.enterText(
    'Your post',
    'Your stairs are a cardio machine.\n\nTen trips up, walk the way down, and you’ve matched a jog around the block.',
  );
  await captureState('audit-paste');

  await context.setOffline(true);
  await captureState('audit-paste-offline');

  await app.openTab('Pick a draft');
  await captureState('audit-source-empty');
});

test('audit long text', async ({ app, context, captureState }) => {
  await openAuditSource(app, LONG_TEXT_ACCOUNT);
  await context.setOffline(true);
  await app.findText('Offline').waitFor();
  await app.pressButton(/^Stretch/);
  await captureState('audit-long-text');

  await app.findControl('button', 'Report').scrollIntoViewIfNeeded();
  await captureState('audit-long-text-improvements');

  await app.pressButton('Edit draft');
  await app.enterText('Hook', 'Hey');
  await app.pressButton('Back');
  await app.pressButton(/^Hey/);
  await captureState('audit-too-short');
});

test('audit limit', async ({ app, server, captureState }) => {
  const audits = [buildAudit({ draftId: 'unaudited' })];
  const { uid } = await app.launch({ ...LIVED_IN_ACCOUNT, audits });
  await server.database
    .insertInto('generationLogs')
    .values({ userId: uid, day: '2027-01-12', count: 50 })
    .execute();

  await app.openTab('Create');
  await app.pressButton(/The towel workout/);
  await app.pressButton('Audit');
  await app.findText('This audit suggested no edits.').waitFor();
  await captureState('audit-limit-reached');
});
