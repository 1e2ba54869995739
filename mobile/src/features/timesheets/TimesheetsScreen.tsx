import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function TimesheetsScreen() {
  return <Screen header={<NavigationBar title="Timesheets" />}>{null}</Screen>;
}
