import { expect, type Locator, type Page } from '@playwright/test';
import { generateOtpCode } from '../../app/src/lib/otp';
import type { Translation } from '../../console/src/i18n/locales/en';
import { createStaffLogin, type StaffLogin, type StaffRole } from '../../dev/testing/staff';

/** A claim's version counts its state changes. */
const FIRST_SUBMISSION_VERSION = 1;

/** Operates the console as a staff member would. `text` holds the labels of the browser's language. */
export class ConsoleDriver {
  constructor(
    readonly page: Page,
    readonly text: Translation,
  ) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).and(this.page.locator('input, textarea'));
  }

  getHeading(name: string): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getClaimRows(): Locator {
    return this.page.getByRole('list', { name: this.text.claims.title }).getByRole('link');
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async selectOption(label: string, option: string): Promise<void> {
    await this.getField(label).click();
    await this.page.getByRole('option', { name: option, exact: true }).click();
  }

  async selectTab(tab: keyof Translation['queue']['tabs']): Promise<void> {
    await this.page.getByRole('radiogroup').getByText(this.text.queue.tabs[tab]).click();
  }

  /** A code works once, so a second sign-in needs the `codeTimestamp` of a later period. */
  async submitCredentials({ email, password, totpUri }: StaffLogin, codeTimestamp = Date.now()): Promise<void> {
    const { auth } = this.text;
    if (await this.getField(auth.email.label).isEditable()) {
      await this.getField(auth.email.label).fill(email);
    }
    await this.getField(auth.password.label).fill(password);
    await this.getField(auth.code.label).fill(generateOtpCode(totpUri, codeTimestamp));
    await Promise.all([this.page.waitForResponse('**/api/staff/session'), this.pressButton(auth.signIn)]);
  }

  /** Signs in through the API. Opens `path`, relative to the console's root. */
  async signInNewStaff(roles: StaffRole[], path = ''): Promise<StaffLogin> {
    const login = await this.createStaffSession(roles);
    await this.page.goto(`/console/${path}`);
    await expect(this.page.getByRole('banner')).toBeVisible();
    return login;
  }

  signInNewReviewer(path = ''): Promise<StaffLogin> {
    return this.signInNewStaff(['reviewer'], path);
  }

  /** Gives the browser a session cookie without loading a page. */
  async createStaffSession(roles: StaffRole[]): Promise<StaffLogin> {
    const login = await createStaffLogin(roles);
    const { email, password, totpUri } = login;
    await this.sendPost('/session', { email, password, totpCode: generateOtpCode(totpUri, Date.now()) });
    return login;
  }

  /** Starts the review of a newly submitted claim through the API, as the staff member who is signed in. */
  async assignClaim(id: string): Promise<void> {
    await this.sendPost(`/claims/${id}/review`, { version: FIRST_SUBMISSION_VERSION });
  }

  async openClaim(claimNo: string): Promise<void> {
    await this.openQueueItem('claims', claimNo);
  }

  async openIrpApplication(applicationNo: string): Promise<void> {
    await this.openQueueItem('irp', applicationNo);
  }

  /** Does nothing if the open claim is already in review. */
  async startReview(): Promise<void> {
    const startButton = this.getButton(this.text.review.startReview);
    const amountField = this.getField(this.text.claims.amount.label);
    await expect(startButton.or(amountField)).toBeVisible();
    if (await startButton.isVisible()) {
      await startButton.click();
    }
    await expect(amountField).toBeVisible();
  }

  async requestInformation(message: string): Promise<void> {
    const { review } = this.text;
    await this.startReview();
    await this.pressButton(review.requestInformation);
    await this.getField(review.message.more_info.label).fill(message);
    await this.sendDecision(review.message.more_info.submit);
  }

  async submitAmount(amountKrw: string): Promise<void> {
    await this.startReview();
    await this.getField(this.text.claims.amount.label).fill(amountKrw);
    await this.pressButton(this.text.review.approve);
  }

  async approveClaim(amountKrw: string): Promise<void> {
    await this.submitAmount(amountKrw);
    await this.sendDecision(this.text.claims.approval.confirm);
  }

  async approveIrpApplication(): Promise<void> {
    await this.pressButton(this.text.review.approve);
    await this.sendDecision(this.text.irp.approval.confirm);
  }

  /** Rejects the open IRP application, or the open claim once it is in review. */
  async rejectOpenItem(reason: string): Promise<void> {
    const { review } = this.text;
    await this.pressButton(review.reject);
    await this.getField(review.message.rejected.label).fill(reason);
    await this.pressButton(review.message.rejected.submit);
    await this.sendDecision(review.rejection.confirm);
  }

  async submitNewAccount(name: string, email: string): Promise<void> {
    const { accounts, auth } = this.text;
    await this.pressButton(accounts.add);
    await this.getField(accounts.name).fill(name);
    await this.getField(auth.email.label).fill(email);
    await this.pressButton(accounts.create);
  }

  async selectAccountAction(email: string, action: string): Promise<void> {
    await this.page.getByRole('row', { name: email }).getByRole('button').click();
    await this.page.getByRole('menuitem', { name: action }).click();
  }

  readSetupUrl(): Promise<string> {
    return this.getField(this.text.accounts.invitation.link).inputValue();
  }

  private async sendPost(path: string, data: object): Promise<void> {
    await this.page.request.post(`/api/staff${path}`, { data, failOnStatusCode: true });
  }

  private async openQueueItem(queueName: 'claims' | 'irp', referenceNo: string): Promise<void> {
    await this.page.goto(`/console/${queueName}?search=${referenceNo}`);
    await this.page.getByRole('link', { name: referenceNo }).click();
    await expect(this.getHeading(referenceNo)).toBeVisible();
  }

  /** Waits until the console has left the decided item. */
  private async sendDecision(buttonName: string): Promise<void> {
    const itemUrl = this.page.url();
    await this.pressButton(buttonName);
    await expect(this.page).not.toHaveURL(itemUrl);
  }
}
