import type { PlacedZone, ZoneChangesDto, ZoneDto } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { anyId } from '../database/sql';

const COLUMNS = [
  'id',
  'familyId',
  'name',
  'lat',
  'lng',
  'radiusM',
  'notifyEnter',
  'notifyExit',
  'enabled',
] as const;

@Injectable()
export class ZonesRepository {
  constructor(private readonly db: Database) {}

  /** Oldest first, those that are turned off included. */
  ofFamilies(familyIds: string[]): Promise<PlacedZone[]> {
    return this.db.query
      .selectFrom('zones')
      .select(COLUMNS)
      .where('familyId', '=', anyId(familyIds))
      .orderBy('sequence')
      .execute();
  }

  ofFamily(familyId: string): Promise<PlacedZone[]> {
    return this.ofFamilies([familyId]);
  }

  insert(familyId: string, zone: ZoneDto): Promise<PlacedZone> {
    return this.db.query
      .insertInto('zones')
      .values({ ...zone, familyId })
      .returning(COLUMNS)
      .executeTakeFirstOrThrow();
  }

  update(id: string, changes: ZoneChangesDto): Promise<PlacedZone> {
    return this.db.query
      .updateTable('zones')
      .set({ ...changes, id })
      .where('id', '=', id)
      .returning(COLUMNS)
      .executeTakeFirstOrThrow();
  }

  async remove(id: string): Promise<void> {
    await this.db.query.deleteFrom('zones').where('id', '=', id).execute();
  }
}
