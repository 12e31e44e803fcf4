import type {GeoPoint} from './address';
import {cleanText} from './cleanText';
import {readMessage} from './split/message';
import {isSmallTalk} from './split/wordKinds';

export type LocationResult =
  | {kind: 'found'; point: GeoPoint}
  | {kind: 'short-link' | 'outside-india' | 'none'};

const INDIA = {south: 6.4, north: 37.2, west: 68.1, east: 97.5};

const LINK =
  /\b(?:https?:\/\/|www\.|geo:|maps\.(?:app|google|apple)\.|goo\.gl\/|google\.com\/)\S+/gi;
const MAPS_LINK =
  /goo\.gl|g\.co\/|g\.page|share\.google|[/.]maps?\b|^maps\.|mappls/i;
/** Decimals on both sides tell a pair from "Plot 12,75 Feet Road". */
const BARE_PAIR =
  /(?<![\d.])(-?\d{1,2}\.\d{2,})[° N]*[, ]\s?(-?\d{1,3}\.\d{2,})(?:°? ?E\b)?/g;
const NAMED_PAIR =
  /\blat[a-z]*[ :=]*(-?\d{1,2}\.\d+)[\s,&°]+l[a-z]+[ :=]*(-?\d{1,3}\.\d+)/gi;
const DEGREES = String.raw`(\d{1,3})° ?(\d{1,2})['′] ?([\d.]{1,8})["′']* ?`;
const DEGREES_PAIR = new RegExp(`${DEGREES}N[ ,+]*${DEGREES}E`, 'g');

/** In order of trust: the place itself, the place asked for, then the middle of the view. */
const PAIRS_IN_LINK = [
  /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/g,
  /\b(?:q|query|destination|daddr)=(?:loc:)?(-?\d+\.\d+),[+ ]*(-?\d+\.\d+)/g,
  /\/(-?\d+\.\d+),[+ ]*(-?\d+\.\d+)(?![\d.]*\/-?\d+\.)/g,
  /[@=:](-?\d+\.\d+),[+ ]*(-?\d+\.\d+)/g,
];
const ESCAPED_ASCII = /%([2-7][\da-f])/gi;

/** Everything that is a link or a pair of coordinates. */
export const LOCATION_PATTERNS = [LINK, BARE_PAIR, NAMED_PAIR, DEGREES_PAIR];

function decimalPoints(text: string, patterns: RegExp[]): GeoPoint[] {
  return patterns
    .flatMap(pattern => [...text.matchAll(pattern)])
    .map(([, lat, lng]) => ({lat: Number(lat), lng: Number(lng)}));
}

function toDecimal(parts: string[]): number {
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(Number);
  return Number((degrees + minutes / 60 + seconds / 3600).toFixed(6));
}

function pointsInText(text: string): GeoPoint[] {
  const inDegrees = [...text.matchAll(DEGREES_PAIR)].map(match => ({
    lat: toDecimal(match.slice(1, 4)),
    lng: toDecimal(match.slice(4)),
  }));
  return [...decimalPoints(text, [BARE_PAIR, NAMED_PAIR]), ...inDegrees];
}

function pointOfLink(link: string): GeoPoint[] {
  const plain = link.replace(ESCAPED_ASCII, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  return decimalPoints(plain, PAIRS_IN_LINK).slice(0, 1);
}

function isInIndia({lat, lng}: GeoPoint): boolean {
  return (
    lat >= INDIA.south &&
    lat <= INDIA.north &&
    lng >= INDIA.west &&
    lng <= INDIA.east
  );
}

/** As `findLocation`, for text that is already clean. */
export function locationIn(text: string): LocationResult {
  const links: string[] = text.match(LINK) ?? [];
  const points = [
    ...links.flatMap(pointOfLink),
    ...pointsInText(text.replace(LINK, ' ')),
  ];
  const point = points.find(isInIndia);
  if (point) {
    return {kind: 'found', point};
  }
  if (points.length > 0) {
    return {kind: 'outside-india'};
  }
  return {
    kind: links.some(link => MAPS_LINK.test(link)) ? 'short-link' : 'none',
  };
}

/** The location pin in a text: a maps link with coordinates, or a bare pair. */
export function findLocation(text: string): LocationResult {
  return locationIn(cleanText(text).text);
}

/** Whether a text is a maps link or a pair with, at most, words like "my location". */
export function isOnlyLocation(original: string): boolean {
  const {text} = cleanText(original);
  if (locationIn(text).kind === 'none') {
    return false;
  }
  const rest = LOCATION_PATTERNS.reduce(
    (left, pattern) => left.replace(pattern, ' '),
    text,
  );
  return readMessage(rest).words.every(isSmallTalk);
}
