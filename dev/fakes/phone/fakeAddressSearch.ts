import { coordinateSearch } from '@dutymark/mobile/src/services/coordinateSearch';
import type { AddressSearch } from '@dutymark/mobile/src/services/services';

import { SAMPLE_ADDRESSES } from '../../seed/sampleAddresses';

/** Adds the sample addresses to what the production search resolves. */
export const fakeAddressSearch: AddressSearch = {
  async findMatches(query) {
    const words = query.toLowerCase().split(/[\s,]+/);
    const sampleMatches = SAMPLE_ADDRESSES.filter(({ address }) =>
      words.every((word) => address.toLowerCase().includes(word)),
    );
    return [...(await coordinateSearch.findMatches(query)), ...sampleMatches];
  },
};
