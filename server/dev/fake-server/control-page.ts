import escapeHtml from 'escape-html';
import { TOTP } from 'otpauth';
import { DEV_PORTS } from '../dev-ports.js';
import { STAFF_LOGINS, STAFF_PASSWORD, STAFF_TOTP_SECRET } from '../fixtures/staff-logins.js';
import { TEST_LOGINS, type TestLogin } from '../fixtures/test-logins.js';
import { OTHER_HOLDER_ACCOUNT_SUFFIX, UNKNOWN_ACCOUNT_SUFFIX } from './core-system/accounts.routes.js';
import { renderCredentialSections } from './credential-sections.js';
import { type Fault, faultSchema } from './faults.js';
import { MISMATCHING_NAME } from './identity.routes.js';
import type { FakeState } from './state.js';

const VISIBLE_MESSAGE_COUNT = 10;

const FAULT_ROUTES = [
  'PUT /core/transactions',
  'GET /core/transactions',
  'PUT /core/payouts',
  'PUT /core/pensions',
  'GET /core/contracts',
  'POST /core/quotes',
  'POST /sms',
  'POST /identity',
  'POST /certificate-provider',
  'GET /mydata/mgmts',
  'GET /mydata/v1/bank',
  'GET /mydata/v1/card',
  'GET /exchange-rates',
];

const STYLE = `
  body { font: 15px/1.5 system-ui, sans-serif; color: #1c2b3a; background: #f6f8f9; max-width: 1000px; margin: auto; padding: 16px }
  h1, h2 { color: #14335c } h2 { margin-top: 0 } a { color: #2c67b4 }
  section { background: #fff; border: 1px solid #e3e9ee; border-radius: 16px; padding: 20px; margin: 12px 0; overflow-x: auto }
  table { border-collapse: collapse; width: 100%; word-break: keep-all } td { padding: 8px; border-top: 1px solid #e3e9ee }
  select, input, button { font: inherit; padding: 6px 10px; margin-bottom: 8px }`;

const SCRIPT = `
  async function sendRequest(event, method) {
    event.preventDefault();
    const body = JSON.stringify(Object.fromEntries(new FormData(event.target)));
    await fetch(event.target.action, { method, body, headers: { 'content-type': 'application/json' } });
    location.reload();
  }
  addEventListener('submit', (event) => sendRequest(event, 'POST'));
  addEventListener('reset', (event) => sendRequest(event, 'DELETE'));`;

export function renderControlPage(state: FakeState, faults: Fault[], expoHost: string): string {
  const messages = state.messages.slice(0, VISIBLE_MESSAGE_COUNT);
  const activeFaults = faults.filter(({ remainingCount }) => remainingCount > 0);
  return `<!doctype html>
    <html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <title>Ondam fake server</title><style>${STYLE}</style><script>${SCRIPT}</script>
    <h1>Ondam fake server</h1>
    <section>
      <h2>Test logins</h2>
      <table>${TEST_LOGINS.map((login) => renderLoginRow(login, expoHost)).join('')}</table>
      <p>Any other name and birth date joins with no contracts. The name ${MISMATCHING_NAME} fails the identity check.
      An account number ending in ${UNKNOWN_ACCOUNT_SUFFIX} does not exist; one ending in ${OTHER_HOLDER_ACCOUNT_SUFFIX} has another holder.</p>
    </section>
    <section>
      <h2>Staff logins</h2>
      <table>${STAFF_LOGINS.map(({ name, email, roles }) => `<tr>${renderCells([name, email, roles.join(', ')])}</tr>`).join('')}</table>
      <p>Password <code>${STAFF_PASSWORD}</code>, current code <code>${new TOTP({ secret: STAFF_TOTP_SECRET }).generate()}</code>.
      <a href="/">Reload</a> <a href="http://localhost:${DEV_PORTS.console}/console/">Console</a></p>
    </section>
    <section>
      <h2>Messages</h2>
      <table>${messages.map(({ sentAt, phone, text }) => `<tr>${renderCells([sentAt, phone, text])}</tr>`).join('')}</table>
      <a href="/">Reload</a>
    </section>
    ${renderCredentialSections(state)}
    <section>
      <h2>Faults</h2>
      <form action="/control/faults">
        ${renderSelect('route', FAULT_ROUTES)} ${renderSelect('mode', faultSchema.shape.mode.options)}
        <label>Requests <input name="remainingCount" type="number" min="1" value="1"></label>
        <button>Inject</button> <button type="reset">Clear all</button>
      </form>
      <table>${activeFaults.map(({ route, mode, remainingCount }) => `<tr>${renderCells([route, mode, `${remainingCount} left`])}</tr>`).join('')}</table>
    </section>`;
}

function renderLoginRow({ id, name, birthDate, phone, pin, description }: TestLogin, expoHost: string): string {
  const links = `<a href="http://${escapeHtml(expoHost)}/?login=${id}">Browser</a> <a href="ondam://?login=${id}">Phone</a>`;
  return `<tr>${renderCells([name, birthDate, phone, `PIN ${pin}`, description])}<td>${links}</td></tr>`;
}

function renderCells(values: string[]): string {
  return values.map((value) => `<td>${escapeHtml(value)}</td>`).join('');
}

function renderSelect(name: string, options: string[]): string {
  return `<select name="${name}" aria-label="${name}">${options.map((option) => `<option>${option}</option>`).join('')}</select>`;
}
