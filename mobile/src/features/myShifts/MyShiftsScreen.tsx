import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function MyShiftsScreen() {
  return <Screen header={<NavigationBar title="MyShifts" />}>{null}</Screen>;
}
