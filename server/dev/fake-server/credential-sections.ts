import escapeHtml from 'escape-html';
import { deriveCardCodes } from '../fixtures/security-cards.js';
import { TEST_LOGINS } from '../fixtures/test-logins.js';
import { CERTIFICATE_STATUSES, TEST_CERTIFICATE_PASSWORD } from './pki/authority.js';
import type { Customer, FakeState } from './state.js';

const APPROVAL_DECISIONS = ['approved', 'declined', 'expired'];

/** The control page's stand-ins for what a member holds: provider apps, certificate files and security cards. */
export function renderCredentialSections({ approvals, customersByCi }: FakeState): string {
  const waitingPhones = new Set(approvals.filter(({ state }) => state === 'pending').map(({ phone }) => phone));
  return `
    <section>
      <h2>Certificate requests</h2>
      <table>${[...waitingPhones].map(renderApprovalRow).join('')}</table>
      <a href="/">Reload</a>
    </section>
    <section>
      <h2>Joint certificates</h2>
      <p>Password: <code>${TEST_CERTIFICATE_PASSWORD}</code></p>
      <table>${TEST_LOGINS.map(({ name }) => renderCertificateRow(name)).join('')}</table>
    </section>
    <section>
      <h2>Security cards</h2>
      <table>${Object.entries(customersByCi).map(renderCardRow).join('')}</table>
    </section>`;
}

function renderApprovalRow(phone: string): string {
  const cells = APPROVAL_DECISIONS.map(
    (state) => `<td>${renderButton('/control/approvals', { phone, state }, state)}</td>`,
  );
  return `<tr><td>${escapeHtml(phone)}</td>${cells.join('')}</tr>`;
}

function renderCertificateRow(holderName: string): string {
  const cells = CERTIFICATE_STATUSES.map((status) => {
    const query = new URLSearchParams({ holderName, status }).toString();
    return `<td><a href="/pki/certificate.pfx?${query}">${status}</a></td>`;
  });
  return `<tr><td>${holderName}</td>${cells.join('')}</tr>`;
}

function renderCardRow([ci, { phone, cardSerials }]: [string, Customer]): string {
  const cards = cardSerials.map((serial) => {
    const codes = deriveCardCodes(serial).map((code) => `<li>${code}</li>`);
    return `<details><summary>${serial}</summary><ol style="columns: 5">${codes.join('')}</ol></details>`;
  });
  const button = renderButton('/control/security-cards', { ci }, 'Issue a card');
  return `<tr><td>${escapeHtml(phone)}</td><td width="60%">${cards.join('')}</td><td>${button}</td></tr>`;
}

function renderButton(action: string, fields: Record<string, string>, label: string): string {
  const inputs = Object.entries(fields).map(
    ([name, value]) => `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`,
  );
  return `<form action="${action}">${inputs.join('')}<button>${label}</button></form>`;
}
