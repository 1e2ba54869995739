import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function ShiftDetailScreen() {
  return <Screen header={<NavigationBar title="ShiftDetail" />}>{null}</Screen>;
}
