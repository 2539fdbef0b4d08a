import { Module } from '@nestjs/common';
import { CertificateProviderGateway } from './certificate-provider/certificate-provider.gateway.js';
import { CoreAccountsGateway } from './core-system/core-accounts.gateway.js';
import { CoreContractsGateway } from './core-system/core-contracts.gateway.js';
import { CoreSecurityCardsGateway } from './core-system/core-security-cards.gateway.js';
import { CoreSystemClient } from './core-system/core-system.client.js';
import { CoreTransactionsGateway } from './core-system/core-transactions.gateway.js';
import { ExchangeRateGateway } from './exchange-rates/exchange-rate.gateway.js';
import { IdentityGateway } from './identity/identity.gateway.js';
import { MyDataClient } from './my-data/my-data.client.js';
import { MyDataGateway } from './my-data/my-data.gateway.js';
import { SmsGateway } from './sms/sms.gateway.js';

const GATEWAYS = [
  SmsGateway,
  IdentityGateway,
  CoreContractsGateway,
  CoreAccountsGateway,
  CoreTransactionsGateway,
  CoreSecurityCardsGateway,
  CertificateProviderGateway,
  MyDataGateway,
  ExchangeRateGateway,
];

@Module({ providers: [CoreSystemClient, MyDataClient, ...GATEWAYS], exports: GATEWAYS })
export class GatewaysModule {}
