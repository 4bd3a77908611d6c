import { Dependencies, Injectable } from '@nestjs/common';
import { HealthRepository } from './health.repository.js';

@Injectable()
@Dependencies(HealthRepository)
export class HealthService {
  constructor(healthRepository) {
    this.healthRepository = healthRepository;
  }

  async checkHealth() {
    await this.healthRepository.probeDatabase();
    return { status: 'ok' };
  }
}
