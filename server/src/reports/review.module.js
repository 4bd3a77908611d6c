import { Module } from '@nestjs/common';
import { ReportsRepository } from './reports.repository.js';
import { ReviewRepository } from './review.repository.js';
import { ReviewService } from './review.service.js';

@Module({ providers: [ReviewService, ReviewRepository, ReportsRepository] })
export class ReviewModule {}
