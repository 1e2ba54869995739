import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function AccountScreen() {
  return <Screen header={<NavigationBar title="Account" />}>{null}</Screen>;
}
