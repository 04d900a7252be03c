import type { FixSource } from '@mitaine/contract';

export interface TrackingTables {
  positions: {
    id: string;
    watchId: string;
    lat: number;
    lng: number;
    accuracyM: number;
    source: FixSource;
    recordedAt: Date;
    receivedAt: Date;
  };
}
