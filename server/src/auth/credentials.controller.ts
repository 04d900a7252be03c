import {
  EmailChangeDto,
  PasswordChangeDto,
  type Me,
  type SignIn,
} from '@mitaine/contract';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Put,
} from '@nestjs/common';
import { found } from '../http/refusal';
import { ConfirmationService } from '../users/confirmation.service';
import { UsersService } from '../users/users.service';
import { AuthService } from './auth.service';
import { SignedInAs, type Caller } from './caller';
import { CredentialsService } from './credentials.service';
import { SignInsRepository } from './sign-ins.repository';

@Controller('me')
export class CredentialsController {
  constructor(
    private readonly credentials: CredentialsService,
    private readonly confirmation: ConfirmationService,
    private readonly profiles: UsersService,
    private readonly signIns: SignInsRepository,
    private readonly auth: AuthService,
  ) {}

  @Post('confirmation')
  @HttpCode(HttpStatus.NO_CONTENT)
  resendConfirmation(@SignedInAs() { userId }: Caller): Promise<void> {
    return this.confirmation.resend(userId);
  }

  @Put('email')
  async changeEmail(
    @SignedInAs() { userId }: Caller,
    @Body() form: EmailChangeDto,
  ): Promise<Me> {
    await this.credentials.changeEmail(userId, form);
    return this.profiles.describe(userId);
  }

  @Put('password')
  @HttpCode(HttpStatus.NO_CONTENT)
  changePassword(
    @SignedInAs() caller: Caller,
    @Body() form: PasswordChangeDto,
  ): Promise<void> {
    return this.credentials.changePassword(caller, form);
  }

  @Get('sign-ins')
  async listSignIns(
    @SignedInAs() { userId, signInId }: Caller,
  ): Promise<SignIn[]> {
    return (await this.signIns.ofUser(userId)).map(row => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
      current: row.id === signInId,
    }));
  }

  @Delete('sign-ins/:signInId')
  @HttpCode(HttpStatus.NO_CONTENT)
  async endSignIn(
    @SignedInAs() { userId }: Caller,
    @Param('signInId') signInId: string,
  ): Promise<void> {
    const own = await this.signIns.ofUser(userId);
    const { id } = found(own.find(one => one.id === signInId));
    await this.auth.signOut(userId, { only: id });
  }
}
