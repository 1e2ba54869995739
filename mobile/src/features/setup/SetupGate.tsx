import type { ReactNode } from 'react';

// SCAFFOLD
export function SetupGate({ children }: { children: ReactNode }) {
  return children;
}
