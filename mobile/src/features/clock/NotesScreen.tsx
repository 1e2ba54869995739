import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function NotesScreen() {
  return <Screen header={<NavigationBar title="Notes" />}>{null}</Screen>;
}
