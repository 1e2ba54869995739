import { getErrorDetails } from '../../data/errors';

export function isSeatLimitError(error: unknown): boolean {
  return getErrorDetails(error).reason === 'seat_limit_reached';
}
