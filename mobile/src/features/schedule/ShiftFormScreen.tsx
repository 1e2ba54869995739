import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function ShiftFormScreen() {
  return <Screen header={<NavigationBar title="ShiftForm" />}>{null}</Screen>;
}
