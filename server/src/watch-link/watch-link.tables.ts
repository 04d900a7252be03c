export interface WatchLinkTables {
  handledFrames: { imei: string; frameId: string; handledAt: Date };
}
