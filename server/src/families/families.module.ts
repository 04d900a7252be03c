import { Global, Module } from '@nestjs/common';
import { FamiliesRepository } from './families.repository';
import { MemberHooks } from './member-hooks';
import { MemberNews } from './member-news';
import { MembersController } from './members.controller';
import { MembersRepository } from './members.repository';
import { MembersService } from './members.service';

@Global()
@Module({
  controllers: [MembersController],
  providers: [
    FamiliesRepository,
    MemberHooks,
    MemberNews,
    MembersRepository,
    MembersService,
  ],
  exports: [FamiliesRepository, MemberHooks, MembersRepository, MembersService],
})
export class FamiliesModule {}
