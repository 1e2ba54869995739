import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function MyHoursScreen() {
  return <Screen header={<NavigationBar title="MyHours" />}>{null}</Screen>;
}
