import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { JointCertificatesService } from '../certificates/joint-certificates.service.js';
import { ChallengesService } from '../challenges/challenges.service.js';
import type { ChallengeDto } from '../challenges/dto/challenge.dto.js';
import { addToDate, calculateAge, getToday } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import type { Principal } from '../common/http/principal.decorator.js';
import { FirstFactorService } from '../credentials/first-factor.service.js';
import { MyDataGateway } from '../gateways/my-data/my-data.gateway.js';
import type { Institution } from '../gateways/my-data/my-data.types.js';
import { UsersService } from '../users/users.service.js';
import { Connection, type ConsentMethod } from './connection.entity.js';
import { createSync, enqueueSync } from './connection.jobs.js';
import type { InstitutionListDto, LinkInstitutionsDto } from './dto/connection.dto.js';

const CONSENT_DURATION = { years: 1 };
/** The law limits a minor's MyData to deposits. */
const ADULT_AGE = 19;

/** Takes a member's consent for the institutions that they selected. */
@Injectable()
export class ConsentsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly usersService: UsersService,
    private readonly challengesService: ChallengesService,
    private readonly firstFactorService: FirstFactorService,
    private readonly certificatesService: JointCertificatesService,
    private readonly myDataGateway: MyDataGateway,
  ) {}

  async listInstitutions(userId: string): Promise<InstitutionListDto> {
    const { birthDate } = await this.usersService.getUser(userId);
    const scope = calculateAge(birthDate, getToday()) >= ADULT_AGE ? 'all' : 'deposits';
    const institutions = await this.myDataGateway.listInstitutions();
    return {
      items: institutions.filter(({ industry }) => scope === 'all' || industry === 'bank'),
      consentUntil: addToDate(getToday(), CONSENT_DURATION),
      scope,
    };
  }

  issueChallenge(userId: string, institutionCodes: string[]): Promise<ChallengeDto> {
    return this.challengesService.issueChallenge(getChallengeScope(userId, institutionCodes));
  }

  /** An institution that is linked already is renewed. */
  async linkInstitutions(principal: Principal, request: LinkInstitutionsDto): Promise<void> {
    const { userId } = principal;
    const { items, consentUntil, scope } = await this.listInstitutions(userId);
    const unknownCode = request.institutionCodes.find((code) => !items.some((item) => item.code === code));
    if (unknownCode !== undefined) {
      throw new DomainError('NOT_FOUND', `institutionCode ${unknownCode} not found`);
    }
    const consentMethod = await this.verifyConfirmation(principal, request);

    await this.dataSource.transaction(async (manager) => {
      // Serializes parallel consents with each other and with a data deletion.
      await this.usersService.lockMember(manager, userId);
      for (const institution of items.filter(({ code }) => request.institutionCodes.includes(code))) {
        await saveConsent(manager, institution, { userId, consentUntil, consentMethod, consentScope: scope });
      }
    });
  }

  private async verifyConfirmation(principal: Principal, request: LinkInstitutionsDto): Promise<ConsentMethod> {
    const scope = getChallengeScope(principal.userId, request.institutionCodes);
    if (request.certificateProof) {
      await this.certificatesService.verifyMemberProof(principal.userId, request.certificateProof, scope);
      return 'joint_cert';
    }
    return this.firstFactorService.verifyFirstFactor(principal, request, scope);
  }
}

async function saveConsent(
  manager: EntityManager,
  { code, name, nameEn, industry }: Institution,
  consent: Pick<Connection, 'userId' | 'consentUntil' | 'consentMethod' | 'consentScope'>,
): Promise<void> {
  const connection = manager.create(Connection, {
    ...consent,
    institutionCode: code,
    institutionName: name,
    institutionNameEn: nameEn,
    industry,
    state: 'linking',
    isConsentDelivered: false,
    ...createSync('user-consent'),
  });
  await manager.upsert(Connection, connection, ['userId', 'institutionCode']);
  await enqueueSync(manager, connection);
}

function getChallengeScope(userId: string, institutionCodes: string[]): string {
  return `mydata-consent:${userId}:${institutionCodes.toSorted().join(',')}`;
}
