import type { components, paths } from './schema';

type Schemas = components['schemas'];

export type Problem = Schemas['ProblemDto'];

export type Profile = Schemas['ProfileDto_Output'];
export type FreezeLift = Schemas['LiftFreezeDto'];
export type LiftHold = Schemas['LiftHoldDto_Output'];
export type Tokens = Schemas['TokensDto_Output'];
export type PersonalDetails = Schemas['PersonalDetailsDto'];
export type DetailToValidate = Schemas['ValidateDetailDto'];
export type Verification = Schemas['VerificationDto_Output'];
export type SmsVerification = Schemas['SmsVerificationDto_Output'];
export type CodeSubmission = Schemas['VerifyCodeDto'];
export type VerificationResult = Schemas['VerificationResultDto_Output'];
export type DeviceDescription = Pick<Schemas['VerifiedSignInDto'], 'deviceId' | 'deviceName' | 'platform'>;

export type ContractList = Schemas['ContractListDto_Output'];
export type Contract = ContractList['items'][number];
export type ContractDetail = Schemas['ContractDetailDto_Output'];
export type TaxCredit = Schemas['TaxCreditDto_Output'];
export type Contribution = Schemas['ContributionDto'];
export type TaxCreditPreview = Schemas['TaxCreditPreviewDto_Output'];
export type SalaryBand = Schemas['SalaryBandDto']['salaryBand'];
export type ContractType = Contract['type'];
export type ContractStatus = Contract['status'];

export type PaymentAccount = Schemas['PaymentAccountDto_Output'];
export type Bank = Schemas['BankListDto_Output']['items'][number];
export type BankAccount = Schemas['BankAccountDto'];

export type Payment = Schemas['QuoteRequestDto'];
export type PaymentKind = Payment['kind'];
export type AmountLimit = Schemas['AmountLimitDto_Output'];
export type Quote = Schemas['QuoteDto_Output'];
export type TransactionRequest = Schemas['CreateTransactionDto'];
export type Transaction = Schemas['TransactionDto_Output'];
export type CreatedTransaction = Schemas['CreatedTransactionDto_Output'];

export type LaunchVerdict = Schemas['LaunchVerdictDto_Output'];
export type Device = Schemas['DeviceListDto_Output']['items'][number];
export type LoginRecord = Schemas['LoginRecordPageDto_Output']['items'][number];

export type AuthMethodList = Schemas['AuthMethodListDto_Output'];
export type AuthMethod = AuthMethodList['items'][number];
export type SignInMethod = AuthMethod['kind'];
export type PinChange = Schemas['ChangePinDto'];
export type BiometricProof = NonNullable<TransactionRequest['biometricProof']>;

export type CertificateProvider = Schemas['ProviderListDto_Output']['items'][number];
export type ApprovalRequest = Schemas['ApprovalRequestDto_Output'];
export type ApprovalStatus = Schemas['ApprovalStatusDto_Output'];
export type CertificateSignIn = Schemas['CertificateSignInDto'];
export type CertificateTransfer = Schemas['TransferDto_Output'];

export type SecurityDeviceList = Schemas['SecurityDeviceListDto_Output'];
export type SecurityDevice = Schemas['SecurityDeviceDto_Output'];
export type SecurityDeviceKind = SecurityDevice['kind'];
export type CardChallenge = NonNullable<SecurityDevice['cardChallenge']>;
export type OtpSecret = Schemas['OtpSecretDto_Output'];

export type Claim = Schemas['ClaimDto_Output'];
export type ClaimSummary = Schemas['ClaimPageDto_Output']['items'][number];
export type ClaimChanges = Schemas['UpdateClaimDto'];
export type NewClaim = Schemas['CreateClaimDto'];
export type Accident = Required<Pick<NewClaim, 'accidentDate' | 'treatmentType'>>;
export type PolicyOptions = Schemas['PolicyOptionsDto_Output'];
export type PolicyOption = PolicyOptions['policies'][number];
export type Coverage = Schemas['CoverageDto_Output'];
export type KindCoverage = Coverage['kinds'][number];
export type PolicyLabel = Omit<Coverage['policies'][number], 'monthlyPremiumKrw'>;
export type ClaimState = Claim['state'];
export type ClaimDocument = Schemas['ClaimDocumentDto_Output'];
export type TreatmentType = NonNullable<Claim['treatmentType']>;
export type DocumentKind = Claim['checklist'][number];

export type IrpOverview = Schemas['IrpApplicationListDto_Output'];
export type IrpApplication = Schemas['IrpApplicationDto_Output'];
export type IrpDetails = Schemas['SaveIrpDraftDto'];

export type DailyPiece = Schemas['DailyLiteratureListDto_Output']['items'][number];
export type MemberNotification = Schemas['NotificationPageDto_Output']['items'][number];
export type NotificationKind = MemberNotification['kind'];

export type AssetOverview = Schemas['AssetOverviewDto_Output'];
export type Asset = Schemas['AssetDto_Output'];
export type AssetCategory = Asset['category'];
export type NetWorthHistory = Schemas['NetWorthHistoryDto_Output'];
export type HistoryPoint = NetWorthHistory['points'][number];
export type HistoryChange = NonNullable<NetWorthHistory['change']>;
export type HistoryRange = paths['/assets/history']['get']['parameters']['query']['range'];
export type AssetFields = Schemas['CreateAssetDto'];
export type ExchangeRate = Schemas['ExchangeRateListDto_Output']['items'][number];

export type Connection = Schemas['ConnectionListDto_Output']['items'][number];
export type InstitutionList = Schemas['InstitutionListDto_Output'];
export type Institution = InstitutionList['items'][number];
export type ConsentRequest = Schemas['LinkInstitutionsDto'];
export type DeletionRequest = Schemas['DeletionRequestDto_Output'];
export type DeletionRequestList = Schemas['DeletionRequestListDto_Output'];

export type ScheduleMonth = Schemas['ScheduleMonthDto_Output'];
export type OccurrenceList = Schemas['OccurrenceListDto_Output'];
export type Occurrence = Schemas['OccurrenceDto_Output'];
export type DueDateList = Schemas['DueDateListDto_Output'];
export type DueDate = DueDateList['items'][number];
export type ShortfallResult = Schemas['ShortfallResultDto_Output'];
export type ScheduleItemFields = Schemas['CreateScheduleItemDto'];
export type RetirementOverview = Schemas['RetirementOverviewDto_Output'];
export type RetirementPlan = Schemas['RetirementPlanDto_Output'];
export type RetirementGoal = Schemas['RetirementGoalDto'];

export type CultureItem = Schemas['CultureItemDto_Output'];

export type CultureKind = CultureItem['kind'];
export type CulturePage = Schemas['CulturePageDto_Output'];
export type TodayLiterature = Schemas['TodayLiteratureDto_Output'];

export type ActionItem = Schemas['ActionItemListDto_Output']['items'][number];
