export interface User {
  /** Equal to `authId`. */
  id: string;
  authId: string;
  email: string;
  name: string;
  pushToken: string | null;
  /** Set on revocation. An ID token with an earlier `auth_time` cannot update this document. */
  minAuthTime?: number;
}
