import {
  distanceM,
  northSouthM,
  latitude,
  longitude,
  type LatLng,
} from './geometry';
import { LIMITS } from './limits';
import type { IsoTime } from './time';
import { Field, partialOf } from './validation/dto';
import { flag, integer, name, optional } from './validation/rules';

export interface Circle extends LatLng {
  radiusM: number;
}

export interface PlacedZone extends Circle {
  id: string;
  familyId: string;
  name: string;
  notifyEnter: boolean;
  notifyExit: boolean;
  enabled: boolean;
}

/** A member who may not see the location gets zones without their place. */
export interface Zone extends Omit<PlacedZone, keyof LatLng> {
  lat: number | null;
  lng: number | null;
}

export const isPlaced = <T extends Zone>(zone: T): zone is T & LatLng =>
  zone.lat !== null && zone.lng !== null;

export const isWithin = (zone: Circle, place: LatLng, marginM = 0) =>
  northSouthM(zone, place) <= zone.radiusM + marginM &&
  distanceM(zone, place) <= zone.radiusM + marginM;

/** The smallest of these zones that holds a place. */
export const zoneAround = <T extends Circle>(
  zones: T[],
  place: LatLng,
): T | undefined =>
  zones
    .filter(zone => isWithin(zone, place))
    .sort((a, b) => a.radiusM - b.radiusM)[0];

export interface ZoneState {
  watchId: string;
  zoneId: string;
  inside: boolean;
  /** The deciding fix's time. Null when the watch was found there, and not seen arriving. */
  changedAt: IsoTime | null;
}

export class ZoneDto {
  @Field(name) name!: string;
  @Field(latitude) lat!: number;
  @Field(longitude) lng!: number;
  @Field(integer(LIMITS.zoneMinRadiusM, LIMITS.zoneMaxRadiusM))
  radiusM!: number;
  @Field(optional(flag)) notifyEnter?: boolean;
  @Field(optional(flag)) notifyExit?: boolean;
  @Field(optional(flag)) enabled?: boolean;
}

export class ZoneChangesDto extends partialOf(ZoneDto) {}
