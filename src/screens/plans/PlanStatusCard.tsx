export function PlanStatusCard() {
  return null;
}
