import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { STAFF_ROLES } from '../../common/staff-roles.js';
import { createTextSchema } from '../../common/text-schema.js';
import { removeDigitSeparators } from '../../common/typed-text.js';
import type { StaffAccount } from '../staff-account.entity.js';

const MIN_PASSWORD_LENGTH = 12;

const emailSchema = z.string().max(200).trim().toLowerCase().check(z.email());
const passwordSchema = z.string().max(200).normalize('NFKC');
const totpCodeSchema = z.string().max(20).overwrite(removeDigitSeparators);
const rolesSchema = z.array(z.enum(STAFF_ROLES)).min(1).max(STAFF_ROLES.length);
const setupTokenSchema = z.object({ setupToken: z.string().min(1).max(100) });

const staffAccountSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  roles: z.array(z.enum(STAFF_ROLES)),
  isActive: z.boolean(),
  isSetupComplete: z.boolean(),
});

export class StaffAccountDto extends createZodDto(staffAccountSchema) {}

export class StaffAccountListDto extends createZodDto(z.object({ items: z.array(staffAccountSchema) })) {}

export class CreateStaffAccountDto extends createZodDto(
  z.object({ email: emailSchema, name: createTextSchema(100).min(1), roles: rolesSchema }),
) {}

export class UpdateStaffAccountDto extends createZodDto(
  z.object({ roles: rolesSchema.optional(), isActive: z.boolean().optional() }),
) {}

export class SetupInvitationDto extends createZodDto(
  z.object({ setupToken: z.string(), expiresAt: z.iso.datetime() }),
) {}

export class StartSetupDto extends createZodDto(setupTokenSchema) {}

export class SetupDetailsDto extends createZodDto(
  z.object({ email: z.string(), name: z.string(), totpUri: z.string() }),
) {}

export class CompleteSetupDto extends createZodDto(
  setupTokenSchema.extend({ password: passwordSchema.min(MIN_PASSWORD_LENGTH), totpCode: totpCodeSchema }),
) {}

export class StaffSignInDto extends createZodDto(
  z.object({ email: emailSchema, password: passwordSchema, totpCode: totpCodeSchema }),
) {}

export function mapToStaffAccountDto(account: StaffAccount): StaffAccountDto {
  return { ...account, isSetupComplete: account.passwordHash !== null };
}
