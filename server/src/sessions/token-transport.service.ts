import type { CookieSerializeOptions } from '@fastify/cookie';
import { Inject, Injectable } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { SECONDS_PER_DAY } from '../common/dates.js';
import { API_PREFIX } from '../common/http/api-prefix.js';
import { CONFIG, type Config } from '../config/config.js';
import type { TokensDto } from './dto/tokens.dto.js';
import type { IssuedTokens } from './sessions.service.js';

const REFRESH_TOKEN_COOKIE = 'ondam_refresh_token';
const DEVICE_TOKEN_COOKIE = 'ondam_device_token';
const DEVICE_COOKIE_TTL_SECONDS = 365 * SECONDS_PER_DAY;

/** Phones exchange refresh and device tokens in JSON bodies, browsers only in HttpOnly cookies. */
@Injectable()
export class TokenTransportService {
  private readonly cookieOptions: CookieSerializeOptions;

  constructor(@Inject(CONFIG) config: Config) {
    this.cookieOptions = {
      httpOnly: true,
      sameSite: 'strict',
      secure: config.SECURE_COOKIES,
      path: `${API_PREFIX}/auth`,
    };
  }

  /** Sets a browser's cookies and returns the response body. */
  deliverTokens(reply: FastifyReply, tokens: IssuedTokens): TokensDto {
    const hasNewDeviceToken = tokens.deviceToken !== undefined;
    if (tokens.platform !== 'web') {
      return { ...tokens, hasNewDeviceToken };
    }

    // Without maxAge, the sign-in ends when the browser closes.
    reply.setCookie(REFRESH_TOKEN_COOKIE, tokens.refreshToken, this.cookieOptions);
    if (tokens.deviceToken) {
      reply.setCookie(DEVICE_TOKEN_COOKIE, tokens.deviceToken, {
        ...this.cookieOptions,
        maxAge: DEVICE_COOKIE_TTL_SECONDS,
      });
    }
    return { userId: tokens.userId, accessToken: tokens.accessToken, hasNewDeviceToken };
  }

  readRefreshCookie(request: FastifyRequest): string | undefined {
    return request.cookies[REFRESH_TOKEN_COOKIE];
  }

  readDeviceCookie(request: FastifyRequest): string | undefined {
    return request.cookies[DEVICE_TOKEN_COOKIE];
  }

  clearRefreshCookie(reply: FastifyReply): void {
    reply.clearCookie(REFRESH_TOKEN_COOKIE, this.cookieOptions);
  }
}
