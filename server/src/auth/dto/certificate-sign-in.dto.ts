import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { certificateProofSchema } from '../../certificates/dto/certificate.dto.js';
import { approvalStateSchema } from '../../gateways/certificate-provider/certificate-provider.gateway.js';
import { opaqueTokenSchema } from '../../sessions/dto/tokens.dto.js';
import { personalDetailsSchema } from './join.dto.js';
import { deviceDescriptionSchema, simPhoneSchema } from './sign-in.dto.js';

const clientDeviceSchema = deviceDescriptionSchema.extend({ simPhone: simPhoneSchema });

export type ClientDevice = z.output<typeof clientDeviceSchema>;

export class RequestApprovalDto extends createZodDto(
  z.object({
    providerCode: z.string().max(100),
    person: personalDetailsSchema.optional().describe("Without it, the request goes to the registered device's member"),
    deviceToken: opaqueTokenSchema.optional(),
  }),
) {}

export class PollApprovalDto extends createZodDto(
  z.object({ requestToken: opaqueTokenSchema, device: clientDeviceSchema }),
) {}

export class ApprovalStatusDto extends createZodDto(z.object({ state: approvalStateSchema })) {}

export class CertificateSignInDto extends createZodDto(
  z.object({
    credential: z.discriminatedUnion('type', [
      z.object({ type: z.literal('provider'), requestToken: opaqueTokenSchema }),
      certificateProofSchema.extend({ type: z.literal('joint') }),
    ]),
    device: clientDeviceSchema,
    deviceToken: opaqueTokenSchema
      .optional()
      .describe("Attributes a failure with an unknown certificate to the device's member"),
  }),
) {}
