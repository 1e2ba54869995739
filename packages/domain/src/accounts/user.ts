export interface User {
  /** Equal to `authId`. */
  id: string;
  authId: string;
  email: string;
  name: string;
  pushToken: string | null;
}
