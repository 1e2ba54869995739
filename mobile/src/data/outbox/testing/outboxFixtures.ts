import { randomUUID } from 'node:crypto';

export function typeDraft(outbox, text, agencyId = 'agency-1') {
  const request = { agencyId, shiftId: 'shift-1', clientId: randomUUID(), deviceTime: 1, text };
  outbox.updateDraft({ request, shouldSubmitOnClose: true });
}

export function submitNote(outbox, text, agencyId = 'agency-1') {
  typeDraft(outbox, text, agencyId);
  return outbox.submitDraft('shift-1');
}

/** Sends the outbox to a server that accepts every call, and returns the texts in order. */
export async function collectSentTexts(outbox) {
  const texts = [];
  await outbox.sendPendingItems(async ({ request }) => texts.push(request.text));
  return texts;
}
