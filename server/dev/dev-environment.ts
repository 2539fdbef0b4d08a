import type { Environment } from '../src/config/config.js';
import { OWN_INSTITUTION_CODE } from './fixtures/institutions.js';

export const FAKE_API_KEY = 'fake-api-key';

/** Settings that point every gateway at the fake server, with secrets that protect nothing. */
export function createDevEnvironment(databaseUrl: string, fakeServerUrl: string, trustAnchorsPem: string): Environment {
  return {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: 'development-only-jwt-secret-000000',
    PIN_PEPPER: 'development-only-pin-pepper-000000',
    HMAC_SECRET: 'development-only-hmac-secret-00000',
    ENCRYPTION_KEYS: `dev:${'0'.repeat(64)}`,
    SMS_GATEWAY_URL: `${fakeServerUrl}/sms`,
    SMS_GATEWAY_API_KEY: FAKE_API_KEY,
    IDENTITY_GATEWAY_URL: `${fakeServerUrl}/identity`,
    IDENTITY_GATEWAY_API_KEY: FAKE_API_KEY,
    CORE_SYSTEM_URL: `${fakeServerUrl}/core`,
    CORE_SYSTEM_API_KEY: FAKE_API_KEY,
    CERTIFICATE_PROVIDER_URL: `${fakeServerUrl}/certificate-provider`,
    CERTIFICATE_PROVIDER_API_KEY: FAKE_API_KEY,
    MYDATA_URL: `${fakeServerUrl}/mydata`,
    MYDATA_ORG_CODE: OWN_INSTITUTION_CODE,
    MYDATA_CLIENT_ID: 'ondam',
    MYDATA_CLIENT_SECRET: FAKE_API_KEY,
    EXCHANGE_RATE_URL: `${fakeServerUrl}/exchange-rates`,
    EXCHANGE_RATE_API_KEY: FAKE_API_KEY,
    CERTIFICATE_TRUST_ANCHORS: trustAnchorsPem,
    CERTIFICATE_CRL_URLS: `${fakeServerUrl}/pki/ca.crl`,
    APP_SIGNATURES: 'kr.ondam.app',
    // Every client in development, tests and benchmarks has the same address.
    PUBLIC_READ_LIMIT_PER_MINUTE: '100000000',
    PUBLIC_WRITE_LIMIT_PER_MINUTE: '100000000',
    MIN_APP_VERSION: '0.0.1',
    IOS_STORE_URL: 'https://store.example/ios/ondam',
    ANDROID_STORE_URL: 'https://store.example/android/ondam',
  };
}
