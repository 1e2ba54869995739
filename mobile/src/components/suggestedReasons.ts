import { difference } from 'es-toolkit';

export const SUGGESTED_REASONS = ['I’m unwell', 'Family emergency', 'No transport'];

/** Puts `suggestion` on the first line of `text`, replacing an earlier suggestion but no typed line. */
export function insertSuggestedReason(text: string, suggestion: string): string {
  return [suggestion, ...difference(text.split('\n'), ['', ...SUGGESTED_REASONS])].join('\n');
}
