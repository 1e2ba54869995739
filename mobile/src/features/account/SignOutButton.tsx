// SCAFFOLD
export function SignOutButton() {
  return null;
}
