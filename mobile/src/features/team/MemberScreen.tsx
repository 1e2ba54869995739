import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function MemberScreen() {
  return <Screen header={<NavigationBar title="Member" />}>{null}</Screen>;
}
