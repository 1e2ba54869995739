import { parseCoordinates } from '@dutymark/domain';

import type { AddressSearch } from './services';

/** Resolves typed coordinates and map links that contain them; there is no geocoding vendor. */
export const coordinateSearch: AddressSearch = {
  findMatches(query) {
    const coordinates = parseCoordinates(query);
    return Promise.resolve(coordinates === null ? [] : [{ ...coordinates, address: null }]);
  },
};
