import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function InboxScreen() {
  return <Screen header={<NavigationBar title="Inbox" />}>{null}</Screen>;
}
