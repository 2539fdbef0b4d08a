import type { Locator } from '@playwright/test';
import type { CultureFields, PublicationState } from '../../console/src/api/types';
import type { SampleFile } from '../../dev/testing/sampleDocuments';
import type { ConsoleDriver } from './ConsoleDriver';

export function createJsonFile(text: string): SampleFile {
  return { name: 'items.json', mimeType: 'application/json', buffer: Buffer.from(text) };
}

/** Operates the console's culture section. */
export class ConsoleCultureDriver {
  constructor(private readonly staff: ConsoleDriver) {}

  getPreview(): Locator {
    return this.staff.page.getByRole('region', { name: this.staff.text.culture.editor.preview });
  }

  getOptionalField(label: string): Locator {
    return this.staff.getField(this.staff.text.culture.editor.optional.replace('{{label}}', label));
  }

  async selectSegment(label: string): Promise<void> {
    await this.staff.page.getByRole('radiogroup').getByText(label, { exact: true }).click();
  }

  async submitState(state: PublicationState): Promise<void> {
    const { states, editor } = this.staff.text.culture;
    await this.selectSegment(states[state]);
    await this.staff.pressButton(editor.actions[state]);
  }

  async selectFile(file: SampleFile): Promise<void> {
    await this.staff.page.locator('input[type=file]').setInputFiles(file);
  }

  async importFile(file: SampleFile): Promise<void> {
    await this.selectFile(file);
    await this.staff.pressButton(this.staff.text.culture.import.submit);
  }

  /** Changes the item through the API, which makes an open form outdated. */
  async updateItem(id: string, changes: Partial<CultureFields>): Promise<void> {
    const { request } = this.staff.page;
    const url = `/api/staff/culture/${id}`;
    const item: unknown = await (await request.get(url)).json();
    await request.put(url, { data: Object.assign({}, item, changes), failOnStatusCode: true });
  }
}
