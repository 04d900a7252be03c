import {
  ResetConfirmDto,
  ResetRequestDto,
  SignInDto,
  SignUpDto,
  type SignedIn,
} from '@mitaine/contract';
import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { NetworkAddress } from '../limits/network-address';
import { AuthService } from './auth.service';
import { SignedInAs, type Caller } from './caller';
import { ResetService } from './reset.service';
import { Public } from './signed-in.guard';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly reset: ResetService,
  ) {}

  @Public()
  @Post('signup')
  signUp(
    @Body() form: SignUpDto,
    @NetworkAddress() address: string,
  ): Promise<SignedIn> {
    return this.auth.signUp(form, address);
  }

  @Public()
  @Post('login')
  @HttpCode(HttpStatus.OK)
  signIn(
    @Body() form: SignInDto,
    @NetworkAddress() address: string,
  ): Promise<SignedIn> {
    return this.auth.signIn(form, address);
  }

  @Post('refresh')
  @HttpCode(HttpStatus.OK)
  renew(@SignedInAs() caller: Caller): Promise<{ token: string }> {
    return this.auth.renew(caller);
  }

  @Post('logout')
  @HttpCode(HttpStatus.NO_CONTENT)
  signOut(@SignedInAs() { userId, signInId }: Caller): Promise<void> {
    return this.auth.signOut(userId, { only: signInId });
  }

  @Public()
  @Post('reset')
  @HttpCode(HttpStatus.NO_CONTENT)
  mailResetCode(@Body() { email }: ResetRequestDto): Promise<void> {
    return this.reset.mailCode(email);
  }

  @Public()
  @Post('reset/confirm')
  @HttpCode(HttpStatus.NO_CONTENT)
  confirmReset(@Body() form: ResetConfirmDto): Promise<void> {
    return this.reset.confirm(form);
  }
}
