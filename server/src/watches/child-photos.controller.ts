import { LIMITS, type Watch } from '@mitaine/contract';
import {
  Controller,
  Delete,
  Get,
  Put,
  StreamableFile,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiConsumes } from '@nestjs/swagger';
import { AsMember, Needs } from '../families/family.guard';
import type { Member } from '../families/member';
import { IdParam } from '../http/dto.pipe';
import { Refusal } from '../http/refusal';
import { PHOTO_TYPE } from '../media/photo';
import { UploadBudget } from '../media/upload-budget';
import { ChildPhotosService } from './child-photos.service';

@Controller('families/:familyId/watches/:watchId/photo')
export class ChildPhotosController {
  constructor(private readonly photos: ChildPhotosService) {}

  @Get()
  @Needs('belong')
  async read(@IdParam('watchId') watchId: string): Promise<StreamableFile> {
    const photo = await this.photos.read(watchId);
    return new StreamableFile(photo, { type: PHOTO_TYPE });
  }

  @Put()
  @ApiConsumes('multipart/form-data')
  @UseInterceptors(
    UploadBudget,
    FileInterceptor('photo', {
      limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 0 },
    }),
  )
  replace(
    @AsMember() member: Member,
    @IdParam('watchId') watchId: string,
    @UploadedFile() photo?: Express.Multer.File,
  ): Promise<Watch> {
    if (!photo) throw new Refusal('invalid_input', { photo: 'required' });
    return this.photos.replace(member, watchId, photo.buffer);
  }

  @Delete()
  remove(
    @AsMember() member: Member,
    @IdParam('watchId') watchId: string,
  ): Promise<Watch> {
    return this.photos.remove(member, watchId);
  }
}
