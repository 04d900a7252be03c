import { timingSafeEqual } from 'node:crypto';
import type { HelloDto } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { sha256 } from '../crypto/digests';
import { Batcher } from '../database/batcher';
import { Database } from '../database/database';
import type { PairedWatch } from './frame';

type Identity = PairedWatch | 'unpaired' | 'unknown';

/** Tells which watch an IMEI and secret belong to. Batched, as all watches reconnect at once. */
@Injectable()
export class WatchCredentials {
  /** An SOS may be waiting behind any hello. This takes one urgent connection at most. */
  private readonly batcher = new Batcher((claims: HelloDto[]) =>
    this.db.urgently(() => this.identifyAll(claims)),
  );

  constructor(private readonly db: Database) {}

  identify(claim: HelloDto): Promise<Identity> {
    return this.batcher.add(claim);
  }

  private async identifyAll(claims: HelloDto[]): Promise<Identity[]> {
    const imeis = claims.map(({ imei }) => imei);
    const rows = await this.db.query
      .selectFrom('stock')
      .leftJoin('watches', 'watches.imei', 'stock.imei')
      .select(['stock.imei', 'secretHash', 'watches.id as watchId', 'familyId'])
      .where('stock.imei', 'in', imeis)
      .execute();
    const stock = new Map(rows.map(row => [row.imei, row]));

    return claims.map(({ imei, secret }) => {
      const row = stock.get(imei);
      if (!row || !timingSafeEqual(row.secretHash, sha256(secret))) {
        return 'unknown';
      }
      const { watchId, familyId } = row;
      return watchId && familyId ? { imei, watchId, familyId } : 'unpaired';
    });
  }
}
