import type { HttpsFunction } from 'firebase-functions/https';

import type { Dependencies } from '../platform/dependencies';

type HttpRequest = Parameters<HttpsFunction>[0];
type HttpResponse = Parameters<HttpsFunction>[1];

// SCAFFOLD
export function serveLinkPage(
  _request: HttpRequest,
  response: HttpResponse,
  { linkConfig }: Dependencies,
): void {
  response.redirect(linkConfig.appStoreUrl);
}
