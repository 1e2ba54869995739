import type { PhoneStore } from '../../fakes/phone/phoneState';

/** Opens the first URL of `text` on the phone, as a tap on that link would. */
export function openLinkInText(store: PhoneStore, text: string): void {
  store.setState({ incomingUrl: /https?:\/\/\S+/.exec(text)?.[0] ?? null });
}
