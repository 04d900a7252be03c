import type { Me, Watch } from '@mitaine/contract';
import type { ApiClient } from '../../api-client';
import type { Mailbox } from '../../mailbox';
import type { ChildKey } from '../family';
import type { DemoWatches } from '../watches';

/** What is running when the seed starts. The watches are connected, and send nothing unasked. */
export interface Stage {
  serverUrl: string;
  databaseUrl: string;
  mailbox: Mailbox;
  watches: DemoWatches;
}

export interface SeededMember {
  user: Me;
  /** Calls the server as this member. */
  api: ApiClient;
}

export interface FoundedFamily extends Stage {
  admin: Me;
  /** Calls the server as the admin. */
  api: ApiClient;
  /** `/families/:familyId` */
  familyPath: string;
  children: Record<ChildKey, Watch>;
}

export interface SeedContext extends FoundedFamily {
  grandparent: SeededMember;
  /** Has no location, and stays linked to no contact. */
  caregiver: SeededMember;
}

export type SeedStep = (context: SeedContext) => Promise<void>;
