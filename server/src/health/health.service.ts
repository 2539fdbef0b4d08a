import { setTimeout } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

const DATABASE_CHECK_TIMEOUT_MS = 2000;

@Injectable()
export class HealthService {
  private isDraining = false;

  constructor(private readonly dataSource: DataSource) {}

  /** External systems are not checked: their outage affects every instance alike, and only one feature. */
  async isReady(): Promise<boolean> {
    if (this.isDraining) {
      return false;
    }
    return Promise.race([this.isDatabaseReachable(), setTimeout(DATABASE_CHECK_TIMEOUT_MS, false, { ref: false })]);
  }

  /** Fails readiness from now on, so the load balancer stops sending requests. */
  startDraining(): void {
    this.isDraining = true;
  }

  private async isDatabaseReachable(): Promise<boolean> {
    try {
      await this.dataSource.query('SELECT 1');
      return true;
    } catch {
      return false;
    }
  }
}
