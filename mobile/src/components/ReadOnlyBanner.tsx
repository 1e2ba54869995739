// SCAFFOLD
export function ReadOnlyBanner() {
  return null;
}
