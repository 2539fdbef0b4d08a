import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { insurerSchema, policyLabelSchema } from '../../coverage/dto/coverage.dto.js';
import { benefitSchema } from '../../gateways/core-system/core-contract.schema.js';
import { ELIGIBILITIES } from '../claim-eligibility.js';
import { TREATMENT_TYPES } from '../treatment-types.js';

export class AccidentQueryDto extends createZodDto(
  z.object({ accidentDate: z.iso.date(), treatmentType: z.enum(TREATMENT_TYPES) }),
) {}

export class PolicyOptionsDto extends createZodDto(
  z.object({
    policies: z
      .array(
        policyLabelSchema.omit({ insurer: true }).extend({
          eligibility: z.enum(ELIGIBILITIES),
          benefits: z.array(benefitSchema.pick({ name: true, nameEn: true })).describe('Those for this treatment'),
        }),
      )
      .describe('Every Ondam policy of the member, the eligible ones first'),
    linkedPolicies: z
      .array(policyLabelSchema.extend({ insurer: insurerSchema }))
      .describe('Those that cover this treatment; claimed with their insurer'),
    isPastClaimPeriod: z.boolean().describe('The accident was more than 3 years ago'),
  }),
) {}
