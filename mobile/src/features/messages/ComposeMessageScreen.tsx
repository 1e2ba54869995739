import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function ComposeMessageScreen() {
  return <Screen header={<NavigationBar title="ComposeMessage" />}>{null}</Screen>;
}
