import type { components, paths } from './schema';

type Schemas = components['schemas'];
type Filters<Path extends '/staff/claims' | '/staff/irp' | '/staff/audit-log' | '/staff/culture'> = Omit<
  NonNullable<paths[Path]['get']['parameters']['query']>,
  'cursor'
>;

export type Problem = Schemas['StaffProblemDto'];

export type StaffAccount = Schemas['StaffAccountDto_Output'];
export type StaffRole = StaffAccount['roles'][number];
export type NewAccount = Schemas['CreateStaffAccountDto'];
export type AccountChanges = Schemas['UpdateStaffAccountDto'];
export type Invitation = Schemas['SetupInvitationDto_Output'];
export type Credentials = Schemas['StaffSignInDto'];
export type SetupDetails = Schemas['SetupDetailsDto_Output'];
export type SetupRequest = Schemas['CompleteSetupDto'];

export type AuditEntry = Schemas['AuditPageDto_Output']['items'][number];
export type AuditFilters = Filters<'/staff/audit-log'>;

export type QueueName = 'claims' | 'irp';
export type QueueSummary = Schemas['QueueSummaryDto_Output'];

export type Claim = Schemas['ClaimReviewDto_Output'];
export type ClaimState = Claim['state'];
export type TreatmentType = NonNullable<Claim['treatmentType']>;
export type QueuedClaim = Schemas['ClaimQueuePageDto_Output']['items'][number];
export type ClaimFilters = Filters<'/staff/claims'>;
export type ClaimDecision = Schemas['ClaimDecisionDto']['decision'];

export type IrpApplication = Schemas['IrpReviewDto_Output'];
export type IrpFilters = Filters<'/staff/irp'>;
export type IrpDecision = Schemas['IrpDecisionDto']['decision'];
export type PaymentAccount = IrpApplication['linkedAccount'];

export type CultureItem = Schemas['EditedItemDto_Output'];
export type CultureKind = CultureItem['kind'];
export type PublicationState = CultureItem['state'];
export type CultureFields = Schemas['CreateCultureItemDto'];
export type CultureFilters = Filters<'/staff/culture'>;
export type PlannedDay = Schemas['DailyPlanDto_Output']['items'][number];
export type ImportState = Exclude<PublicationState, 'scheduled'>;
export type ImportedRow = Schemas['ImportResultDto_Output']['items'][number];
export type FieldProblem = ImportedRow['problems'][number];

export type Operations = Schemas['OperationsDto_Output'];
export type StuckWorkGroup = Operations['groups'][number];
export type RetryTarget = { kind: StuckWorkGroup['kind']; id: string } | { kind: 'exchange_rates' };
