import { expect, type Locator, type Page } from '@playwright/test';
import type { Translation } from '../../app/src/i18n/locales/en';
import {
  createCustomer,
  type Customer,
  enrollCustomer,
  fakeServer,
  type PortfolioName,
} from '../../dev/testing/backend';
import type { SampleFile } from '../../dev/testing/sampleDocuments';

/** Operates the web app as a member would. `text` holds the labels of the browser's language. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly text: Translation,
  ) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getSidebarLink(name: string): Locator {
    return this.page.getByRole('navigation').getByRole('link', { name });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async scrollToCenter(locator: Locator): Promise<void> {
    await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  /** The last match is the one in an open dialog. */
  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).last().click();
  }

  async pressDigits(digits: string): Promise<void> {
    for (const digit of digits) {
      await this.pressButton(digit);
    }
  }

  async fillField(label: string, value: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(value);
  }

  async submitField(label: string, value: string): Promise<void> {
    await this.fillField(label, value);
    await this.page.keyboard.press('Enter');
  }

  async chooseFiles(buttonName: string, files: SampleFile[]): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await fileChooser).setFiles(files);
  }

  async enterReceivedCode(label: string, { phone }: Customer): Promise<void> {
    await expect(this.page.getByRole('textbox', { name: label })).toBeVisible();
    await this.fillField(label, await fakeServer.readLatestCode(phone));
  }

  async verifyIdentity(customer: Customer): Promise<void> {
    const { auth } = this.text;
    await this.submitField(auth.name.label, customer.name);
    await this.submitField(auth.birthDate.label, customer.birthDate);
    await this.submitField(auth.phone.label, customer.phone);
    await this.enterReceivedCode(auth.code.label, customer);
  }

  async createPin(pin: string): Promise<void> {
    await this.pressDigits(pin);
    await expect(this.getText(this.text.auth.pin.repeat)).toBeVisible();
    await this.pressDigits(pin);
  }

  async signOut(): Promise<void> {
    await this.page.goto('/settings');
    await this.pressButton(this.text.settings.signOut.action);
    await this.page.getByRole('dialog').getByRole('button', { name: this.text.settings.signOut.action }).click();
    await expect(this.getButton(this.text.auth.join)).toBeVisible();
  }

  /** Joins through the API with this browser's cookie jar, so the next page load is signed in. */
  async signInNewMember(portfolio: PortfolioName): Promise<Customer> {
    const customer = await createCustomer(portfolio);
    await this.signInCustomer(customer);
    return customer;
  }

  /** For screenshots, whose build has the development fakes. */
  async signInOnFakePhone(portfolio: PortfolioName): Promise<Customer> {
    const customer = await createCustomer(portfolio);
    const storedValues = { ...(await enrollCustomer(customer)), isDeviceRegistered: true };
    await this.page.goto('/?fakes=phone');
    await this.page.evaluate((values) => {
      Object.entries(values).forEach(([name, value]) => localStorage.setItem(`ondam.${name}`, String(value)));
    }, storedValues);
    return customer;
  }

  async signInCustomer(customer: Customer): Promise<void> {
    await this.page.goto('/metadata.json');
    const { userId } = await enrollCustomer(customer, 'web', (request) => this.postFromPage(request));
    await this.page.evaluate((id) => {
      localStorage.setItem('ondam.userId', id);
      localStorage.setItem('ondam.isDeviceRegistered', 'true');
    }, userId);
  }

  private async postFromPage(request: Request): Promise<Response> {
    const { body, status } = await this.page.evaluate(
      async ({ url, json }) => {
        const response = await fetch(url, {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: json,
        });
        return { body: await response.text(), status: response.status };
      },
      { url: request.url, json: await request.text() },
    );
    return new Response(body, { status });
  }
}
