import type { Dependencies } from '../platform/dependencies';

// SCAFFOLD
export async function runScheduledJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.timeProvider.getNow();
}
