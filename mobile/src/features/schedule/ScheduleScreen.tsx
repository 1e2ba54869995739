import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function ScheduleScreen() {
  return <Screen header={<NavigationBar title="Schedule" />}>{null}</Screen>;
}
