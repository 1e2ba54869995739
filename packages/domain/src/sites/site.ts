export const SITE_RADIUS_M = { min: 50, max: 1000, default: 150 } as const;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Geofence extends Coordinates {
  radiusM: number;
}

export interface Site extends Geofence {
  id: string;
  agencyId: string;
  name: string;
  address: string;
  archived: boolean;
}
