import { useSites } from '../data/sites';
import { useServices } from '../services/ServicesContext';
import { showToast } from '../store/overlays';

/** Returns null until the site has loaded. */
export function useSiteDirections(siteId: string) {
  const { links } = useServices();
  const site = useSites().data?.find(({ id }) => id === siteId);
  if (site === undefined) {
    return null;
  }
  const { address, lat, lng, name } = site;
  return {
    address,
    openDirections(): void {
      links
        .openDirections({ lat, lng, name })
        .catch(() => showToast(`Couldn’t open a maps app. The address is ${address}.`, 'error'));
    },
  };
}
