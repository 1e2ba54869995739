import { parseLink } from '@dutymark/domain';
import { useEffect } from 'react';

import type { Services } from '../services/services';
import { openLink } from '../store/linkFlow';
import { showToast } from '../store/overlays';

function handleUrl(url: string): void {
  const link = parseLink(url);
  if (link === null) {
    showToast('That link isn’t complete. Open it again from your email or message.', 'error');
  } else {
    void openLink(link);
  }
}

/**
 * Opens the launch URL and each later one. The launch URL never changes, so call this above the
 * components that remount when the user changes.
 */
export function useIncomingLinks({ links }: Services): void {
  useEffect(() => {
    void links.getInitialUrl().then((url) => url !== null && handleUrl(url));
    return links.subscribe(handleUrl);
  }, [links]);
}
