export interface HistoryTables {
  stops: { watchId: string; arrivedAt: Date; leftAt: Date | null };
}
