export interface BatterySlice {
  state: { percent: number; charging: boolean };
  action: { type: 'set'; percent: number };
}
