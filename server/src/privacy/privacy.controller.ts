import { pipeline } from 'node:stream/promises';
import {
  PasswordDto,
  exportFileName,
  isRecord,
  MINUTE,
} from '@mitaine/contract';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Res,
  type OnModuleDestroy,
} from '@nestjs/common';
import type { Response } from 'express';
import { SignedInAs, type Caller } from '../auth/caller';
import { Clock } from '../config/clock';
import { AsMember } from '../families/family.guard';
import type { Member } from '../families/member';
import { IdParam } from '../http/dto.pipe';
import { AccountDeletion } from './deletion/account-deletion';
import { Unpairing } from './deletion/unpairing';
import { ExportService } from './export/export.service';

const STALLED_READER_MS = 2 * MINUTE;

function unlessReaderLeft(error: unknown): void {
  if (!isRecord(error) || error.code !== 'ERR_STREAM_PREMATURE_CLOSE')
    throw error;
}

@Controller()
export class PrivacyController implements OnModuleDestroy {
  private readonly exporting = new Set<Response>();

  constructor(
    private readonly exports: ExportService,
    private readonly deletion: AccountDeletion,
    private readonly unpairing: Unpairing,
    private readonly clock: Clock,
  ) {}

  /** A slow reader must not keep the server from stopping. */
  onModuleDestroy(): void {
    for (const response of this.exporting) response.destroy();
  }

  @Get('me/export')
  async exportData(
    @SignedInAs() caller: Caller,
    @Res() response: Response,
  ): Promise<void> {
    const text = await this.exports.open(caller);
    response
      .attachment(exportFileName(this.clock.now()))
      .setTimeout(STALLED_READER_MS);
    this.exporting.add(response);
    await pipeline(text, response)
      .catch(unlessReaderLeft)
      .finally(() => this.exporting.delete(response));
  }

  @Delete('me')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteAccount(
    @SignedInAs() { userId }: Caller,
    @Body() { password }: PasswordDto,
  ): Promise<void> {
    return this.deletion.delete(userId, password);
  }

  @Delete('families/:familyId/watches/:watchId')
  @HttpCode(HttpStatus.NO_CONTENT)
  unpair(
    @AsMember() admin: Member,
    @IdParam('watchId') watchId: string,
  ): Promise<void> {
    return this.unpairing.unpair(admin, watchId);
  }
}
