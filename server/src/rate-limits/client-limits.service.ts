import { Inject, Injectable } from '@nestjs/common';
import ipaddr from 'ipaddr.js';
import { DataSource } from 'typeorm';
import { CryptoService } from '../common/crypto/crypto.service.js';
import { DomainError } from '../common/errors/domain-error.js';
import { CONFIG, type Config } from '../config/config.js';

type RequestKind = 'read' | 'write';

const WINDOW_MS = 60_000;

/** An instance reserves reads in batches, so most of them cost no query. */
const BATCH_SIZES: Record<RequestKind, number> = { read: 50, write: 1 };

const RESERVE_SQL = `
  INSERT INTO rate_limit_counters AS counter (key, request_count, window_ends_at) VALUES ($1, $2, $3)
  ON CONFLICT (key) DO UPDATE SET request_count = counter.request_count + excluded.request_count
  RETURNING request_count - $2 AS "previousCount"`;

/** What this instance has reserved of one client's shared quota. */
interface Reservation {
  unusedCount: number;
  isQuotaExhausted: boolean;
  /** Parallel requests share it. Otherwise each would reserve a batch that the other instances then lack. */
  pendingRefill?: Promise<void>;
}

/** Limits the requests of a client address in each minute of the clock, across all instances. */
@Injectable()
export class ClientLimitsService {
  private readonly maxRequestCounts: Record<RequestKind, number>;
  private readonly reservations = new Map<string, Reservation>();
  private windowEndMs = 0;

  constructor(
    @Inject(CONFIG) config: Config,
    private readonly dataSource: DataSource,
    private readonly cryptoService: CryptoService,
  ) {
    this.maxRequestCounts = { read: config.PUBLIC_READ_LIMIT_PER_MINUTE, write: config.PUBLIC_WRITE_LIMIT_PER_MINUTE };
  }

  async countRequest(address: string, kind: RequestKind): Promise<void> {
    const now = Date.now();
    const windowEndMs = now - (now % WINDOW_MS) + WINDOW_MS;
    const clientKey = `${kind}:${getClientNetwork(address)}`;
    const reservation = this.getReservation(clientKey, windowEndMs);

    while (reservation.unusedCount === 0 && !reservation.isQuotaExhausted) {
      reservation.pendingRefill ??= refillReservation(reservation, this.reserveBatch(clientKey, kind, windowEndMs));
      await reservation.pendingRefill;
    }
    if (reservation.unusedCount === 0) {
      throw new DomainError('RATE_LIMITED', `Limit of ${this.maxRequestCounts[kind]} ${kind}s per minute reached`, {
        retryAfterSeconds: Math.ceil((windowEndMs - now) / 1000),
      });
    }
    reservation.unusedCount -= 1;
  }

  private getReservation(clientKey: string, windowEndMs: number): Reservation {
    if (windowEndMs !== this.windowEndMs) {
      this.windowEndMs = windowEndMs;
      this.reservations.clear();
    }
    const reservation = this.reservations.get(clientKey) ?? { unusedCount: 0, isQuotaExhausted: false };
    this.reservations.set(clientKey, reservation);
    return reservation;
  }

  /** Returns the number of requests that the quota still had, up to the batch size. */
  private async reserveBatch(clientKey: string, kind: RequestKind, windowEndMs: number): Promise<number> {
    const [{ previousCount }] = await this.dataSource.query<[{ previousCount: number }]>(RESERVE_SQL, [
      `client:${this.cryptoService.computeHmac(clientKey)}:${windowEndMs}`,
      BATCH_SIZES[kind],
      new Date(windowEndMs),
    ]);
    return Math.max(0, Math.min(BATCH_SIZES[kind], this.maxRequestCounts[kind] - previousCount));
  }
}

async function refillReservation(reservation: Reservation, reservedCount: Promise<number>): Promise<void> {
  try {
    reservation.unusedCount = await reservedCount;
    reservation.isQuotaExhausted = reservation.unusedCount === 0;
  } finally {
    reservation.pendingRefill = undefined;
  }
}

/** An IPv6 subscriber controls a whole /64 network. */
function getClientNetwork(address: string): string {
  if (!ipaddr.IPv6.isValid(address)) {
    return address;
  }
  const ipv6Address = ipaddr.IPv6.parse(address);
  return ipv6Address.isIPv4MappedAddress()
    ? ipv6Address.toIPv4Address().toString()
    : ipv6Address.parts.slice(0, 4).join(':');
}
