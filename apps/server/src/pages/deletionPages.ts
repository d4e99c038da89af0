import { CODE_LIFETIME_MINUTES } from '@creator-planner/core/api/auth';

import { html, type Html } from './html.ts';
import type { Page } from './layout.ts';

const DELETED_DATA = html`
  <section class="card">
    <h2>What gets deleted</h2>
    <ul>
      <li>Your drafts, ideas and audits</li>
      <li>Your Planner, Library and Watchlist</li>
      <li>Your profile, writing samples and reports</li>
      <li>Your e-mail address</li>
    </ul>
    <p class="caption">Want a copy? Export your data from Profile in the app first.</p>
  </section>
`;

/** Pairs with `renderErrorAttributes` on the field. */
function renderError(message: string | undefined): Html | string {
  return message ? html`<p id="error" class="error" role="alert">${message}</p>` : '';
}

function renderErrorAttributes(message: string | undefined): Html | string {
  return message ? html`aria-invalid="true" aria-describedby="error"` : '';
}

export function renderEmailPage(email: string, errorMessage?: string): Page {
  return {
    title: 'Delete your account',
    statusCode: errorMessage ? 400 : 200,
    content: html`
      <p class="lead">
        We’ll e-mail you a code to check it’s you. Nothing is deleted until you confirm.
      </p>
      <form method="post" action="/delete-account">
        <input type="hidden" name="step" value="email" />
        <label for="email">E-mail</label>
        <input
          id="email"
          name="email"
          type="email"
          value="${email}"
          placeholder="you@example.com"
          autocomplete="email"
          maxlength="254"
          required
          ${renderErrorAttributes(errorMessage)}
        />
        ${renderError(errorMessage)}
        <button class="button primary">Send me a code</button>
      </form>
      ${DELETED_DATA}
    `,
  };
}

export function renderCodePage(email: string, errorMessage?: string): Page {
  return {
    title: 'Check your e-mail',
    statusCode: errorMessage ? 400 : 200,
    content: html`
      <p class="lead">
        Enter the code sent to <strong>${email}</strong>. It works for ${CODE_LIFETIME_MINUTES}
        minutes.
      </p>
      <form method="post" action="/delete-account">
        <input type="hidden" name="step" value="code" />
        <input type="hidden" name="email" value="${email}" />
        <label for="code">Code</label>
        <input
          id="code"
          name="code"
          class="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          maxlength="32"
          required
          autofocus
          ${renderErrorAttributes(errorMessage)}
        />
        ${renderError(errorMessage)}
        <button class="button primary">Continue</button>
      </form>
      <form method="post" action="/delete-account">
        <input type="hidden" name="step" value="email" />
        <input type="hidden" name="email" value="${email}" />
        <button class="button">Send a new code</button>
      </form>
      <a class="button plain" href="/delete-account">Use another address</a>
    `,
  };
}

export function renderConfirmationPage(email: string, code: string): Page {
  return {
    title: 'Delete everything?',
    content: html`
      <p class="lead">
        This erases everything stored for <strong>${email}</strong> and signs you out everywhere. It
        can’t be undone.
      </p>
      ${DELETED_DATA}
      <form method="post" action="/delete-account">
        <input type="hidden" name="step" value="confirmation" />
        <input type="hidden" name="email" value="${email}" />
        <input type="hidden" name="code" value="${code}" />
        <button class="button danger">Delete my account</button>
      </form>
      <a class="button" href="/delete-account/cancelled">Keep my account</a>
    `,
  };
}

export function renderDeletedPage(email: string): Page {
  return {
    title: 'All done',
    content: html`
      <p class="success" role="status">
        Creator Planner now has no account for <strong>${email}</strong>.
      </p>
      <section class="card">
        <h2>One last step</h2>
        <p>If the app is still on a phone, uninstall it to remove that phone’s offline copy.</p>
        <p class="caption">You can sign in with the same address any time to start fresh.</p>
      </section>
    `,
  };
}

export const CANCELLED_PAGE: Page = {
  title: 'Nothing was deleted',
  content: html`<p class="success">Everything is as you left it. You can close this page.</p>`,
};
