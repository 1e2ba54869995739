import { parseLink } from '@dutymark/domain';
import type { HttpsFunction } from 'firebase-functions/https';

import { findPendingInvite } from '../accounts/pendingInvites';
import type { Dependencies, LinkConfig } from '../platform/dependencies';
import { buildAndroidAssociation, buildAppleAssociation } from './associationFiles';
import {
  ACCOUNT_DELETION_PAGE,
  buildInvitePage,
  buildSignInPage,
  INVALID_INVITE_PAGE,
  NOT_FOUND_PAGE,
  type PageContent,
} from './pageContent';
import { renderPage } from './renderPage';

type HttpRequest = Parameters<HttpsFunction>[0];
type HttpResponse = Parameters<HttpsFunction>[1];

const ASSOCIATION_BUILDERS: Record<string, (linkConfig: LinkConfig) => object> = {
  '/.well-known/apple-app-site-association': buildAppleAssociation,
  '/.well-known/assetlinks.json': buildAndroidAssociation,
};

// The URL contains a token, which must not reach a cache, a search index or another site.
const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
};

async function getPageContent(
  { path, url }: HttpRequest,
  { firestore, timeProvider }: Dependencies,
): Promise<PageContent | null> {
  if (path === '/delete-account') {
    return ACCOUNT_DELETION_PAGE;
  }
  const link = parseLink(url);
  if (link === null) {
    return null;
  }
  if (link.type === 'sign-in') {
    return buildSignInPage(link);
  }
  const now = await timeProvider.getNow();
  const pendingInvite = await findPendingInvite({ firestore, now }, link.token);
  return pendingInvite
    ? buildInvitePage(link, pendingInvite.member.agencyName)
    : INVALID_INVITE_PAGE;
}

/** Writes nothing: mail scanners and chat previews request a link before its recipient does. */
export async function serveLinkPage(
  request: HttpRequest,
  response: HttpResponse,
  dependencies: Dependencies,
): Promise<void> {
  const { linkConfig } = dependencies;
  const buildAssociation = ASSOCIATION_BUILDERS[request.path];
  if (buildAssociation) {
    response.json(buildAssociation(linkConfig));
    return;
  }
  const content = await getPageContent(request, dependencies);
  response
    .status(content === null ? 404 : 200)
    .set(PAGE_HEADERS)
    .send(renderPage(content ?? NOT_FOUND_PAGE, linkConfig));
}
