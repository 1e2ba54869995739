import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function ReviewTimeRequestScreen() {
  return <Screen header={<NavigationBar title="ReviewTimeRequest" />}>{null}</Screen>;
}
