import type { WatchLabelDto } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import type { Updateable } from 'kysely';
import { sha256 } from '../crypto/digests';
import { Database } from '../database/database';
import type { PairingTables } from './pairing.tables';

export const hashOfLabel = ({ imei, pairingCode }: WatchLabelDto) =>
  sha256(`${imei} ${pairingCode}`);

@Injectable()
export class PairingRepository {
  constructor(private readonly db: Database) {}

  findStock(label: WatchLabelDto) {
    return this.db.query
      .selectFrom('stock')
      .leftJoin('watches', 'watches.imei', 'stock.imei')
      .select(['everPaired', 'pairingOpenedAt', 'watches.id as watchId'])
      .where('stock.imei', '=', label.imei)
      .where('pairingCodeHash', '=', hashOfLabel(label))
      .executeTakeFirst();
  }

  async updateStock(
    imei: string,
    changes: Updateable<PairingTables['stock']>,
  ): Promise<void> {
    await this.db.query
      .updateTable('stock')
      .set(changes)
      .where('imei', '=', imei)
      .execute();
  }

  async keepConsent(consent: PairingTables['consents']): Promise<void> {
    await this.db.query.insertInto('consents').values(consent).execute();
  }
}
