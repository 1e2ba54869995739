import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function CopyWeekScreen() {
  return <Screen header={<NavigationBar title="CopyWeek" />}>{null}</Screen>;
}
