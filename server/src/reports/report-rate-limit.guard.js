import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import {
  getOptionsToken,
  getStorageToken,
  ThrottlerGuard,
} from '@nestjs/throttler';
import { ReportsRepository } from './reports.repository.js';
import { uuidSchema } from './reports.schema.js';

/** Limits reports per IPv4 address or IPv6 /64 network. Counts stay in this process's memory. */
@Injectable()
@Dependencies(
  getOptionsToken(),
  getStorageToken(),
  Reflector,
  ReportsRepository,
)
export class ReportRateLimitGuard extends ThrottlerGuard {
  constructor(options, storage, reflector, reportsRepository) {
    super(options, storage, reflector);
    this.reportsRepository = reportsRepository;
  }

  /** Exempts a resend: after five 429s the app would tell its user that a stored report was dropped. */
  async shouldSkip(context) {
    const { body } = context.switchToHttp().getRequest();
    const { success, data: id } = uuidSchema.safeParse(body?.id);
    return success && this.reportsRepository.hasReport(id);
  }
}
