import { createOpenSessionPrompt, PROMPTS } from '@/components/map/prompts';
import { playHaptic } from '@/components/ui/playHaptic';
import { useAction } from '@/hooks/useAction';
import { useDay } from '@/hooks/useDay';
import { useDayContext } from '@/hooks/useDayContext';
import { useDayNavigation } from '@/hooks/useDayNavigation';
import { useDownload } from '@/hooks/useDownload';
import { useOpenSession } from '@/hooks/useOpenSession';
import { usePermissionPrompts } from '@/hooks/usePermissionPrompts';
import { type OpenPrompt, usePrompt } from '@/hooks/usePrompt';
import { useSeenTips } from '@/hooks/useSeenTips';
import { useServices } from '@/hooks/useServices';

interface StartRouteFlow {
  startRoute(): void;
  isStarting: boolean;
  prompt: OpenPrompt | null;
}

/** The steps between "Start route" and a session. Each resolves to whether the next may run. */
export function useStartRoute(): StartRouteFlow {
  const { tracking, downloads } = useServices();
  const { trip, day } = useDayContext();
  const navigation = useDayNavigation();
  const download = useDownload(trip);
  const openSession = useOpenSession();
  const openSessionDay = useDay(openSession?.dayId ?? day.id).data;
  const { hasSeenTip, markTipSeen } = useSeenTips();
  const [prompt, showPrompt] = usePrompt();
  const permissions = usePermissionPrompts(showPrompt);

  async function confirmSessionChange(): Promise<boolean> {
    if (!openSession) return true;
    const answer = await showPrompt(createOpenSessionPrompt(openSessionDay));
    if (answer === 'declined') {
      navigation.replace('Day', { dayId: openSession.dayId, screen: 'Map' });
    }
    return answer === 'accepted';
  }

  async function offerUpdate(): Promise<boolean> {
    const hasFailedUpdate = download.state === 'failed' && download.installed !== null;
    if (download.state !== 'stale' && !hasFailedUpdate) return true;
    const answer = await showPrompt(PROMPTS.update);
    if (answer === 'accepted') await downloads.startDownload(trip.id);
    return answer === 'declined';
  }

  async function showBatteryTip(): Promise<boolean> {
    if (hasSeenTip('battery')) return true;
    const answer = await showPrompt(PROMPTS.battery);
    markTipSeen('battery');
    return answer === 'accepted';
  }

  const { run, isRunning } = useAction(async () => {
    const steps = [
      confirmSessionChange,
      offerUpdate,
      permissions.requireLocation,
      permissions.offerBackgroundLocation,
      permissions.offerNotifications,
      showBatteryTip,
    ];
    for (const runStep of steps) {
      if (!(await runStep())) return;
    }
    // The other session ends last, so that it keeps running if any step is refused.
    if (openSession) await tracking.finishSession();
    await tracking.startSession(day.id);
    playHaptic('impact');
  }, 'We couldn’t start the route. Try again.');

  return { startRoute: run, isStarting: isRunning && prompt === null, prompt };
}
