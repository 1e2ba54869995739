import { removeInvisibleCharacters } from '../contract/fields';

export const LINK_TYPES = ['invite', 'sign-in'] as const;
type LinkType = (typeof LINK_TYPES)[number];

export interface AppLink {
  type: LinkType;
  token: string;
}

// The alternatives match a link that a mail scanner has percent-encoded inside its own URL.
const LINK_PATTERN =
  /(?:\/|%2f)(invite|sign-in)\/?(?:\?|%3f)(?:[^&]+&)*?token(?:=|%3d)([0-9a-f]{64})/;

export function buildLinkUrl(baseUrl: string, type: LinkType, token: string): string {
  return `${baseUrl}/${type}?token=${token}`;
}

/** Returns the first complete link in `text`: an opened URL, or a whole pasted message. */
export function parseLink(text: string): AppLink | null {
  // Mail clients wrap long links across lines.
  const compactText = removeInvisibleCharacters(text).replace(/\s/g, '').toLowerCase();
  const [, type, token] = LINK_PATTERN.exec(compactText) ?? [];
  return token === undefined ? null : { type: type as LinkType, token };
}
