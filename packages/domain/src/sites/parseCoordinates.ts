import type { Coordinates } from './site';

// The latitude needs a fraction, so that a house number such as "Flat 2/1, 14" is not a match.
const LATITUDE = String.raw`-?\d{1,2}\.\d+`;
const LONGITUDE = String.raw`-?\d{1,3}(?:\.\d+)?`;
const ANGLE = String.raw`(\d{1,3}(?:\.\d+)?)\s*°\s*(?:([\d.]+)\s*['′’]\s*)?(?:([\d.]+)\s*["″”]\s*)?`;

// In order of priority. A Google Maps link has the pin in `!3d…!4d…` and the viewport after `@`.
const DECIMAL_PAIR_PATTERNS = [
  `!3d(${LATITUDE})!4d(${LONGITUDE})`,
  `mlat=(${LATITUDE})&mlon=(${LONGITUDE})`,
  String.raw`[?&](?:q|query|ll|coordinate|destination|daddr)=(${LATITUDE}),[\s+]*(${LONGITUDE})`,
  String.raw`(?:geo:|[@/])(${LATITUDE}),[\s+]*(${LONGITUDE})`,
  String.raw`^\(?(${LATITUDE})\s*[,;\s]\s*(${LONGITUDE})\)?$`,
].map((source) => new RegExp(source));
const HEMISPHERE_PAIR_PATTERN = new RegExp(String.raw`^${ANGLE}([NS])[,\s]*${ANGLE}([EW])$`, 'i');

function parseAngle([degrees, minutes = '0', seconds = '0', hemisphere = '']: string[]): number {
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[SW]/i.test(hemisphere) ? -magnitude : magnitude;
}

function matchCoordinates(text: string): Coordinates | null {
  const angles = HEMISPHERE_PAIR_PATTERN.exec(text);
  if (angles) {
    return { lat: parseAngle(angles.slice(1, 5)), lng: parseAngle(angles.slice(5)) };
  }
  const pair = DECIMAL_PAIR_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return pair ? { lat: Number(pair[1]), lng: Number(pair[2]) } : null;
}

/** Reads decimal or degree-minute-second coordinates, or a map link that contains coordinates. */
export function parseCoordinates(text: string): Coordinates | null {
  const coordinates = matchCoordinates(
    text.trim().replaceAll('−', '-').replace(/%2C/gi, ',').replaceAll('%20', ' '),
  );
  const isInRange =
    coordinates && Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lng) <= 180;
  return isInRange ? coordinates : null;
}
