import { randomUUID } from 'node:crypto';
import type { Watch } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Sealer } from '../crypto/sealer';
import { Database } from '../database/database';
import type { Member } from '../families/member';
import { found } from '../http/refusal';
import { cleanPhoto } from '../media/photo';
import { WatchesService } from './watches.service';

const PORTRAIT_SIDE = 512;

@Injectable()
export class ChildPhotosService {
  constructor(
    private readonly db: Database,
    private readonly sealer: Sealer,
    private readonly watches: WatchesService,
  ) {}

  async read(watchId: string): Promise<Buffer> {
    const photo = await this.db.query
      .selectFrom('childPhotos')
      .select('content')
      .where('watchId', '=', watchId)
      .executeTakeFirst();
    return this.sealer.open(found(photo).content);
  }

  async replace(
    member: Member,
    watchId: string,
    upload: Buffer,
  ): Promise<Watch> {
    const content = this.sealer.seal(await cleanPhoto(upload, PORTRAIT_SIDE));
    return this.db.atomically(async () => {
      await this.db.query
        .insertInto('childPhotos')
        .values({ watchId, content })
        .onConflict(conflict =>
          conflict.column('watchId').doUpdateSet({ content }),
        )
        .execute();
      return this.watches.change(member, watchId, { photoId: randomUUID() });
    });
  }

  remove(member: Member, watchId: string): Promise<Watch> {
    return this.db.atomically(async () => {
      await this.db.query
        .deleteFrom('childPhotos')
        .where('watchId', '=', watchId)
        .execute();
      return this.watches.change(member, watchId, { photoId: null });
    });
  }
}
