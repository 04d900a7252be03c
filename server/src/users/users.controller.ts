import { MeChangesDto, type Me } from '@mitaine/contract';
import { Body, Controller, Get, Patch } from '@nestjs/common';
import { SignedInAs, type Caller } from '../auth/caller';
import { UsersService } from './users.service';

@Controller('me')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get()
  describe(@SignedInAs() { userId }: Caller): Promise<Me> {
    return this.users.describe(userId);
  }

  @Patch()
  change(
    @SignedInAs() { userId }: Caller,
    @Body() changes: MeChangesDto,
  ): Promise<Me> {
    return this.users.change(userId, changes);
  }
}
