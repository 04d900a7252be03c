import { FeedPageDto, type Activity } from '@mitaine/contract';
import { Controller, Get, Query } from '@nestjs/common';
import { AsMember } from '../families/family.guard';
import type { Member } from '../families/member';
import { ActivityFeed } from './activity-feed';

@Controller('families/:familyId/activity')
export class ActivityController {
  constructor(private readonly feed: ActivityFeed) {}

  @Get()
  page(
    @AsMember() { familyId }: Member,
    @Query() page: FeedPageDto,
  ): Promise<Activity[]> {
    return this.feed.page(familyId, page);
  }
}
