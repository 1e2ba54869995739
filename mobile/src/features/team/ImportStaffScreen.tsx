import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function ImportStaffScreen() {
  return <Screen header={<NavigationBar title="ImportStaff" />}>{null}</Screen>;
}
