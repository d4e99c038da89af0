import { html, type Html } from './html.ts';
import type { Page } from './layout.ts';

const POLICY = html`
  <p class="lead">
    What Creator Planner keeps, who else receives it, and how to take it with you or erase it.
  </p>

  <section class="card emphasis">
    <h2>In short</h2>
    <ul>
      <li>Other creators never see your work.</li>
      <li>Your text goes to an AI provider only when you ask to generate or audit something.</li>
      <li>No ads, no tracking, and nothing is sold.</li>
      <li>You can export or delete everything at any time.</li>
    </ul>
  </section>

  <section class="card">
    <h2>What we keep</h2>
    <ul>
      <li>
        <strong>Your e-mail address</strong>, to identify your account. Our e-mail provider receives
        it to deliver your codes. We send nothing else.
      </li>
      <li>
        <strong>Your profile and your work</strong>, to sync them between your devices: niche,
        platforms, weekly target, time zone, settings, drafts, ideas, audits, Planner, Library,
        Watchlist and writing samples. Each change is marked with a random ID for the device that
        made it.
      </li>
      <li>
        <strong>When each device last connected</strong>, to sign out unused devices and to collect
        trends for active niches.
      </li>
      <li><strong>How many generations you use each day</strong>, to apply the daily limit.</li>
      <li>
        <strong>Results that you report</strong>, with your reason, so that we can review them.
      </li>
    </ul>
    <p>
      To limit abuse, we count code requests under a scrambled form of your e-mail and IP address
      for about an hour. The app’s server logs hold no addresses, codes or text of yours.
    </p>
    <p>
      Your phone keeps an encrypted copy of your work so that the app works offline. Signing out
      removes it.
    </p>
  </section>

  <section class="card">
    <h2>AI generation</h2>
    <p>
      When you generate, structure or audit something, we send our AI provider the topic, idea or
      draft, any trend, Library item or instruction that you add, and your niche, platforms and
      writing samples. We never send your e-mail address or account ID. The provider handles that
      text under its own terms, which may let it keep the text for a time.
    </p>
  </section>

  <section class="card">
    <h2>Anonymous diagnostics</h2>
    <p>
      If diagnostics are on, the app tells Statsig which screens and features are used and what
      kinds of error occur. These events hold no ID for you or your device, no e-mail address and
      none of your text. You can turn them off in Profile.
    </p>
    <p>
      Either way, the app asks Statsig which features are switched on. Like any internet service,
      Statsig sees the IP address that a request comes from.
    </p>
  </section>

  <section class="card">
    <h2>Trends</h2>
    <p>
      Trends come from our curators and from public data on YouTube, TikTok and Instagram. We may
      use the words of your niche to search for them, without saying whose niche it is. The app
      never connects to your social accounts or posts for you.
    </p>
    <p>
      Creator Planner uses YouTube API Services. By viewing YouTube trends you agree to the
      <a href="https://www.youtube.com/t/terms">YouTube Terms of Service</a>, and the
      <a href="https://policies.google.com/privacy">Google Privacy Policy</a> applies.
    </p>
  </section>

  <section class="card">
    <h2>Export and deletion</h2>
    <p>
      We keep your data until you delete it. In the app, Profile lets you export it as one file or
      delete your account. You can also <a href="/delete-account">delete your account here</a>,
      without the app.
    </p>
    <p>
      Deleting your account erases it from our database at once. Copies in backups remain until
      those backups expire. To remove the offline copy from another phone, uninstall the app there.
    </p>
  </section>
`;

function renderContact(contactEmail: string | undefined): Html {
  const address = contactEmail
    ? html`<a href="mailto:${contactEmail}">${contactEmail}</a>`
    : 'the support address on the app’s store page';

  return html`
    <section class="card">
      <h2>Contact</h2>
      <p>For questions about your data, write to ${address}.</p>
    </section>
  `;
}

export function renderPrivacyPage(contactEmail: string | undefined): Page {
  return { title: 'Privacy policy', content: html`${POLICY}${renderContact(contactEmail)}` };
}
