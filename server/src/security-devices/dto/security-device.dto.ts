import { createZodDto } from 'nestjs-zod';
import { TOTP } from 'otpauth';
import { z } from 'zod';
import { pinSchema } from '../../credentials/pin-policy.js';
import { cardChallengeSchema } from '../../gateways/core-system/core-security-cards.gateway.js';
import { SECURITY_DEVICE_KINDS, SECURITY_DEVICE_STATUSES, type SecurityDevice } from '../security-device.entity.js';

const codeSchema = z
  .string()
  .min(1)
  .max(20)
  .describe("An OTP's 6 digits, or the 4 digits that answer a card's challenge");

export const securityCodeSchema = z.object({ kind: z.enum(SECURITY_DEVICE_KINDS), code: codeSchema });

const securityDeviceSchema = z.object({
  id: z.string(),
  kind: z.enum(SECURITY_DEVICE_KINDS),
  status: z.enum(SECURITY_DEVICE_STATUSES),
  serialLastDigits: z.string(),
  otpUsedUntil: z.iso.datetime().describe('The end of the time step whose OTP code was used last'),
  cardCodeCount: z.int().nullable(),
  cardChallenge: cardChallengeSchema.nullable(),
});

export class SecurityDeviceDto extends createZodDto(securityDeviceSchema) {}

export class SecurityDeviceListDto extends createZodDto(
  z.object({
    items: z.array(securityDeviceSchema),
    serverTime: z.iso.datetime().describe('Lets a phone with a wrong clock generate valid OTP codes'),
    registrationHoldSeconds: z.int().describe('The time until registration is possible after a PIN reset; otherwise 0'),
  }),
) {}

export class StartRegistrationDto extends createZodDto(z.object({ pin: pinSchema, paymentAccountId: z.uuid() })) {}

export class OtpSecretDto extends createZodDto(
  z.object({ securityDeviceId: z.string(), uri: z.string().describe('An otpauth:// URI') }),
) {}

export class CardSerialDto extends createZodDto(z.object({ serial: z.string().max(100) })) {}

export class CompleteRegistrationDto extends createZodDto(
  z.object({
    securityDeviceId: z.uuid(),
    code: codeSchema.optional().describe('Not needed for an OTP that a phone holds'),
  }),
) {}

export function mapToSecurityDeviceDto(securityDevice: SecurityDevice): SecurityDeviceDto {
  const otpUsedUntil = new Date((securityDevice.lastOtpCounter + 1) * TOTP.defaults.period * 1000).toISOString();
  return { ...securityDevice, otpUsedUntil, serialLastDigits: securityDevice.serial.slice(-4) };
}
