import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function ClockScreen() {
  return <Screen header={<NavigationBar title="Clock" />}>{null}</Screen>;
}
