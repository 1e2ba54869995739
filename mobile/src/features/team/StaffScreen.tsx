import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function StaffScreen() {
  return <Screen header={<NavigationBar title="Staff" />}>{null}</Screen>;
}
