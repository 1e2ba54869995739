import { LINK_TYPES } from '@dutymark/domain';

import type { LinkConfig } from '../platform/dependencies';

const APPLICATION_ID = 'app.dutymark';

/** The `apple-app-site-association` file, which enables universal links. */
export function buildAppleAssociation({ appleTeamId }: LinkConfig) {
  return {
    applinks: {
      details: [
        {
          appIDs: [`${appleTeamId}.${APPLICATION_ID}`],
          components: LINK_TYPES.map((type) => ({ '/': `/${type}` })),
        },
      ],
    },
  };
}

/** The `assetlinks.json` file, which enables Android app links. */
export function buildAndroidAssociation({ androidCertificateFingerprints }: LinkConfig) {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: androidCertificateFingerprints,
      },
    },
  ];
}
