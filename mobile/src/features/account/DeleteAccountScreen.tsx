import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function DeleteAccountScreen() {
  return <Screen header={<NavigationBar title="DeleteAccount" />}>{null}</Screen>;
}
