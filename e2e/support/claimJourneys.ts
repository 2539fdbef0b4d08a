import { expect } from '@playwright/test';
import type { TreatmentType } from '../../app/src/api/types';
import { getToday } from '../../app/src/lib/dates';
import { createBillImage, createIdCardImage, createPdf, type SampleFile } from '../../dev/testing/sampleDocuments';
import type { AppDriver } from './AppDriver';

interface ClaimInput {
  description?: string;
  photos?: SampleFile[];
}

export async function enterTreatment(app: AppDriver, type: TreatmentType, accidentDate = getToday()): Promise<void> {
  const { fields, treatments } = app.text.claims;
  await app.page.getByLabel(fields.accidentDate).fill(accidentDate);
  await app.page.getByRole('radio', { name: treatments[type] }).click();
}

/** Takes a member with the `full` portfolio to the documents step of a new claim on the medical policy. */
export async function startClaim(app: AppDriver, description = app.text.claims.accident.placeholder): Promise<void> {
  const { claims, common } = app.text;
  await app.page.goto('/claims/new');
  await enterTreatment(app, 'fracture_or_burn');
  await app.pressButton(common.next);
  await app.page.getByRole('checkbox', { name: /Whole Life|종신/ }).click();
  await app.pressButton(common.next);
  await app.fillField(claims.fields.description, description);
  await app.pressButton(common.next);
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
