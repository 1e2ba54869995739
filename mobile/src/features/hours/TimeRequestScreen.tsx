import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function TimeRequestScreen() {
  return <Screen header={<NavigationBar title="TimeRequest" />}>{null}</Screen>;
}
