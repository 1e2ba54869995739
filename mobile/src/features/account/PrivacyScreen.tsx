import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function PrivacyScreen() {
  return <Screen header={<NavigationBar title="Privacy" />}>{null}</Screen>;
}
