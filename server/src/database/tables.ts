import type { ActivityTables } from '../activity/activity.tables';
import type { AlertTables } from '../alerts/alerts.tables';
import type { AlarmTables } from '../alarms/alarms.tables';
import type { ArrivalTables } from '../arrivals/arrivals.tables';
import type { AuthTables } from '../auth/auth.tables';
import type { CallTables } from '../calls/calls.tables';
import type { ClusterTables } from '../cluster/cluster.tables';
import type { CommandTables } from '../commands/commands.tables';
import type { ContactTables } from '../contacts/contacts.tables';
import type { FamilyTables } from '../families/families.tables';
import type { FollowTables } from '../follow/follow.tables';
import type { GeoTables } from '../geo/geo.tables';
import type { HistoryTables } from '../history/history.tables';
import type { IdempotencyTables } from '../http/idempotency.tables';
import type { InviteTables } from '../invites/invites.tables';
import type { MessageTables } from '../messages/messages.tables';
import type { PairingTables } from '../pairing/pairing.tables';
import type { ScheduleTables } from '../schedules/schedules.tables';
import type { PurgeTables } from '../purge/purge.tables';
import type { PushTables } from '../push/push.tables';
import type { SilenceTables } from '../silence/silence.tables';
import type { ReadinessTables } from '../readiness/readiness.tables';
import type { TrackingTables } from '../tracking/tracking.tables';
import type { UserTables } from '../users/users.tables';
import type { WatchLinkTables } from '../watch-link/watch-link.tables';
import type { WatchTables } from '../watches/watches.tables';
import type { ZoneTables } from '../zones/zones.tables';

/** Every table. Each module describes its own, in camelCase. */
export type Tables = AlertTables &
  ArrivalTables &
  AuthTables &
  CallTables &
  ClusterTables &
  CommandTables &
  AlarmTables &
  ContactTables &
  ScheduleTables &
  FamilyTables &
  ActivityTables &
  InviteTables &
  FollowTables &
  GeoTables &
  HistoryTables &
  IdempotencyTables &
  MessageTables &
  PairingTables &
  PurgeTables &
  PushTables &
  SilenceTables &
  ReadinessTables &
  TrackingTables &
  UserTables &
  WatchLinkTables &
  WatchTables &
  ZoneTables;
