/** Fictional addresses. The fake phone starts 80 m north of the first. */
export const SAMPLE_ADDRESSES = [
  { address: '14 Mill Lane, Bristol', lat: 51.4621, lng: -2.6018 },
  { address: '3 Elm Grove, Bristol', lat: 51.4545, lng: -2.588 },
  { address: '27 Riverside Walk, Bristol', lat: 51.4468, lng: -2.6105 },
  { address: '8 Harbour Road, Portishead', lat: 51.4869, lng: -2.7608 },
  { address: '52 Abbey Street, Bath', lat: 51.3811, lng: -2.359 },
  { address: '1 Observatory Way, Greenwich, London', lat: 51.4779, lng: 0 },
  { address: '190 Canal Street, Manchester', lat: 53.4774, lng: -2.2366 },
  { address: '6 Castle Wynd, Edinburgh', lat: 55.9486, lng: -3.1999 },
  { address: '410 Hudson Avenue, New York', lat: 40.7306, lng: -74.0071 },
  { address: '75 Wharf Parade, Brisbane', lat: -27.4679, lng: 153.0281 },
] as const;
