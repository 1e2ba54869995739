import { NavigationBar, Screen } from '../../ui';

// SCAFFOLD
export function BillingScreen() {
  return <Screen header={<NavigationBar title="Billing" />}>{null}</Screen>;
}
