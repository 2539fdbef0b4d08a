import { Global, Module } from '@nestjs/common';
import { CryptoService } from './crypto.service.js';
import { PasswordHasher } from './password-hasher.service.js';

@Global()
@Module({ providers: [CryptoService, PasswordHasher], exports: [CryptoService, PasswordHasher] })
export class CryptoModule {}
