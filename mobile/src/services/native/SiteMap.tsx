import { use } from 'react';

import type { SiteMapProps } from '../nativeViews';
import { GeofenceDiagram } from './GeofenceDiagram';
import { GoogleSiteMap } from './GoogleSiteMap';
import { HasMapsApiKeyContext } from './HasMapsApiKeyContext';

/** The Google Maps SDKs terminate the app when a map mounts without an API key. */
export function SiteMap(props: SiteMapProps) {
  return use(HasMapsApiKeyContext) ? <GoogleSiteMap {...props} /> : <GeofenceDiagram {...props} />;
}
