// SCAFFOLD
export function PlanWarningBanner() {
  return null;
}
