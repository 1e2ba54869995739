import type { ChainVerification, Membership } from '@dutymark/domain';
import { useQuery } from '@tanstack/react-query';
import { chunk } from 'es-toolkit';
import { useId, useState } from 'react';

import { useCallable } from '../../data/useCallable';

const CONCURRENT_CALL_COUNT = 4;

export interface MemberVerification extends ChainVerification {
  member: Membership;
}

/** Verifies the whole chain of each member on request. Unmounting stops it and drops the result. */
export function useChainVerification(members: Membership[]) {
  const verifyAuditChain = useCallable('verifyAuditChain');
  const [completedCount, setCompletedCount] = useState(0);

  async function verifyMember(member: Membership): Promise<MemberVerification> {
    return { member, ...(await verifyAuditChain({ staffUserId: member.userId })) };
  }

  const { data, error, isFetching, isSuccess, refetch } = useQuery({
    queryKey: ['chainVerification', useId()],
    async queryFn({ signal }) {
      const results: MemberVerification[] = [];
      for (const batch of chunk(members, CONCURRENT_CALL_COUNT)) {
        if (signal.aborted) {
          break;
        }
        setCompletedCount(results.length);
        results.push(...(await Promise.all(batch.map(verifyMember))));
      }
      return results;
    },
    enabled: false,
    gcTime: 0,
  });

  return {
    startVerification: () => void refetch(),
    isRunning: isFetching,
    completedCount,
    results: isSuccess ? data : null,
    error,
  };
}
