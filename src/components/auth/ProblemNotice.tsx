import type { ReactNode } from 'react';

import type { ApiProblem } from '@/api/apiProblem';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';

interface ProblemNoticeProps {
  problem: ApiProblem;
  offlineMessage?: string;
}

/** Explains a failed account request for which no single field is at fault. */
export function ProblemNotice({
  problem,
  offlineMessage = 'You’re offline. Connect and try again.',
}: ProblemNoticeProps): ReactNode {
  return <Notice tone="warning" {...describeProblem(problem, offlineMessage)} />;
}

function describeProblem(
  problem: ApiProblem,
  offlineMessage: string,
): { icon: IconName; message: string } {
  switch (problem.kind) {
    case 'offline':
      return { icon: 'cloud-offline-outline', message: offlineMessage };
    case 'timeout':
      return {
        icon: 'time-outline',
        message: 'That took too long. Check your connection and try again.',
      };
    case 'rateLimited':
      return {
        icon: 'hourglass-outline',
        message: 'Too many attempts. Wait a few minutes and try again.',
      };
    default:
      return {
        icon: 'alert-circle-outline',
        message: 'Something went wrong on our side. Try again in a moment.',
      };
  }
}
