import { PORTS } from '../environment';

/** The ports that a debug build connects to, apart from Metro's. */
export const EMULATOR_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions];
