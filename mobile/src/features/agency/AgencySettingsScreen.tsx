import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function AgencySettingsScreen() {
  return <Screen header={<NavigationBar title="AgencySettings" />}>{null}</Screen>;
}
