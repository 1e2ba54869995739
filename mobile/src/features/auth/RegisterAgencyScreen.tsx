import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function RegisterAgencyScreen() {
  return <Screen header={<NavigationBar title="RegisterAgency" />}>{null}</Screen>;
}
