import type { Message, MessageContent } from './message';

/** APNs and FCM limit a payload to 4 kB; a code point has up to 4 bytes. */
const MAX_BODY_CODE_POINT_COUNT = 500;

/**
 * After an offline sign-out, a push can arrive before the phone has released its token. A vendor
 * adapter must therefore display a payload only if `toUserId` is the signed-in user.
 */
export interface PushPayload extends MessageContent {
  messageId: string;
  agencyId: string;
}

function truncateBody(body: string): string {
  const codePoints = Array.from(body);
  return codePoints.length > MAX_BODY_CODE_POINT_COUNT
    ? `${codePoints.slice(0, MAX_BODY_CODE_POINT_COUNT).join('')}…`
    : body;
}

export function buildPushPayload(
  message: MessageContent & Pick<Message, 'id' | 'agencyId'>,
): PushPayload {
  const { id, agencyId, toUserId, topic, title, body, shiftId } = message;
  return { messageId: id, agencyId, toUserId, topic, title, body: truncateBody(body), shiftId };
}
