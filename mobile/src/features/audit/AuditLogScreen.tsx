import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function AuditLogScreen() {
  return <Screen header={<NavigationBar title="AuditLog" />}>{null}</Screen>;
}
