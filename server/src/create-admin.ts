import { DomainError } from './common/errors/domain-error.js';
import { runEntryPoint, StartupError } from './common/errors/startup-error.js';
import { parseConfig } from './config/config.js';
import { createApp } from './create-app.js';
import { CreateStaffAccountDto } from './staff/dto/staff.dto.js';
import { StaffAccountsService } from './staff/staff-accounts.service.js';

await runEntryPoint(async () => {
  const [email, ...nameWords] = process.argv.slice(2);
  const { data: admin } = CreateStaffAccountDto.schema.safeParse({
    email,
    name: nameWords.join(' '),
    roles: ['admin'],
  });
  if (!admin) {
    throw new StartupError('Usage: npm run create-admin -- <email> <name>');
  }

  const app = await createApp(parseConfig({ ...process.env, LOG_LEVEL: 'error' }));
  try {
    const { setupToken, expiresAt } = await app.get(StaffAccountsService).createAccount(admin);
    console.log(`Open /console/setup#${setupToken} before ${expiresAt} to choose a password and add an authenticator.`);
  } catch (error) {
    throw error instanceof DomainError ? new StartupError(error.message) : error;
  } finally {
    await app.close();
  }
});
