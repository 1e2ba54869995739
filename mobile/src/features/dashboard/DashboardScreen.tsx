import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function DashboardScreen() {
  return <Screen header={<NavigationBar title="Dashboard" />}>{null}</Screen>;
}
