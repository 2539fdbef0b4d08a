import { expect } from '@playwright/test';
import { getToday } from '../../app/src/lib/dates';
import { createBillImage, createIdCardImage, createPdf, type SampleFile } from '../../dev/testing/sampleDocuments';
import type { AppDriver } from './AppDriver';

interface ClaimInput {
  description?: string;
  photos?: SampleFile[];
}

export async function chooseMedicalPolicy(app: AppDriver): Promise<void> {
  await app.page.getByRole('radio', { name: /Medical Expense Plus|실손/ }).click();
}

export async function enterAccident(app: AppDriver, description = app.text.claims.accident.placeholder): Promise<void> {
  const { fields, treatments } = app.text.claims;
  await app.page.getByLabel(fields.accidentDate).fill(getToday());
  await app.page.getByRole('radio', { name: treatments.fracture_or_burn }).click();
  await app.fillField(fields.description, description);
}

/** Takes a member with the `full` portfolio to the documents step of a new claim. */
export async function startClaim(app: AppDriver, description?: string): Promise<void> {
  await app.page.goto('/claims/new');
  await chooseMedicalPolicy(app);
  await app.pressButton(app.text.common.next);
  await enterAccident(app, description);
  await app.pressButton(app.text.common.next);
}

/** Files a claim for a member with the `full` portfolio. Ends on Claim Status, and returns the claim number. */
export async function fileClaim(
  app: AppDriver,
  { description, photos = [createBillImage()] }: ClaimInput = {},
): Promise<string> {
  const { claims, documents } = app.text;
  await startClaim(app, description);
  await addDocuments(app, documents.sources.library, photos);
  await app.pressButton(claims.documents.next);
  await app.page.getByRole('checkbox', { name: claims.consent.label }).click();
  await app.pressButton(claims.review.submit);
  await expect(app.getText(claims.status.submitted.title)).toBeVisible();
  return readReferenceNumber(app, /C-\d+-\d+/);
}

/** Answers the reviewer's request from Home's banner. Ends on Claim Status. */
export async function addRequestedDocument(app: AppDriver, file: SampleFile = createPdf()): Promise<void> {
  const { claims, documents } = app.text;
  await app.page.goto('/');
  await app.getText(app.text.actionItems.kinds.claim_documents.title).click();
  await app.pressButton(claims.addDocument);
  await addDocuments(app, documents.sources.files, [file]);
  await app.page.getByRole('checkbox', { name: claims.consent.label }).click();
  await app.pressButton(claims.request.submit);
  await expect(app.getText(claims.status.submitted.title)).toBeVisible();
}

/** Applies for a member who has a payment account. Ends on the status screen, and returns the application number. */
export async function applyForIrp(app: AppDriver): Promise<string> {
  const { common, documents, irp, payments } = app.text;
  await app.page.goto('/irp');
  await app.pressButton(irp.start);
  await app.submitField(irp.fields.employer, '한울상사');
  await app.fillField(payments.amount.label, '300000');
  await app.pressButton(common.next);
  await expect(app.getText(irp.account.question)).toBeVisible();
  await app.pressButton(common.next);
  await app.chooseFiles(documents.sources.camera, [createIdCardImage()]);
  await app.pressButton(irp.submit);
  await expect(app.getText(irp.status.submitted.title)).toBeVisible();
  return readReferenceNumber(app, /P-\d+-\d+/);
}

/** Adds the first documents of a submission, and waits until they are stored. */
export async function addDocuments(app: AppDriver, sourceName: string, files: SampleFile[]): Promise<void> {
  await app.chooseFiles(sourceName, files);
  const expectedText = app.text.claims.documents.addedCount
    .replace('{{addedCount}}', String(files.length))
    .replace('{{maxCount}}', '10');
  await expect(app.getText(expectedText)).toBeVisible();
}

async function readReferenceNumber(app: AppDriver, pattern: RegExp): Promise<string> {
  const text = await app.getText(pattern).innerText();
  return text.slice(text.search(pattern));
}
