import { createContext } from 'react';

/** False in a build without a Maps key, whose map has no streets and cannot move the pin. */
export const HasMapsApiKeyContext = createContext(true);
