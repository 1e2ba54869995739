import { createContext, use } from 'react';

import type { SiteMapProps } from '../nativeViews';
import { GeofenceDiagram } from './GeofenceDiagram';
import { GoogleSiteMap } from './GoogleSiteMap';

export const HasMapsApiKeyContext = createContext(false);

/** The Google Maps SDKs terminate the app when a map mounts without an API key. */
export function SiteMap(props: SiteMapProps) {
  return use(HasMapsApiKeyContext) ? <GoogleSiteMap {...props} /> : <GeofenceDiagram {...props} />;
}
