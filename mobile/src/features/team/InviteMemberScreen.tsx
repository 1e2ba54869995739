import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function InviteMemberScreen() {
  return <Screen header={<NavigationBar title="InviteMember" />}>{null}</Screen>;
}
