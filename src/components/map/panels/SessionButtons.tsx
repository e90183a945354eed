import { type ReactNode, useState } from 'react';

import { PromptSheet } from '@/components/map/PromptSheet';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { playHaptic } from '@/components/ui/playHaptic';
import type { Guidance } from '@/domain/guidance/guidance';
import { useAction } from '@/hooks/useAction';
import { useDayNavigation } from '@/hooks/useDayNavigation';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { usePermissionPrompts } from '@/hooks/usePermissionPrompts';
import { usePrompt } from '@/hooks/usePrompt';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { formatShortDistance } from '@/utils/formatUnits';

export function SessionButtons({ guidance }: { guidance: Guidance }): ReactNode {
  return (
    <>
      {guidance.banner.kind === 'paused' ? <ResumeButton /> : <PauseButton />}
      <FinishButton guidance={guidance} />
    </>
  );
}

function PauseButton(): ReactNode {
  const { tracking } = useServices();
  const isGuarded = useDoubleTapGuard();
  const pause = useAction(async () => {
    await tracking.pauseSession();
    playHaptic('impact');
  }, 'We couldn’t pause the route. Try again.');
  return (
    <Button
      label="Pause"
      icon="pause"
      variant="secondary"
      isBusy={pause.isRunning}
      isDisabled={isGuarded}
      className="min-w-[45%] grow"
      onPress={pause.run}
    />
  );
}

function ResumeButton(): ReactNode {
  const { tracking } = useServices();
  const [prompt, showPrompt] = usePrompt();
  const { requireLocation } = usePermissionPrompts(showPrompt);
  const isGuarded = useDoubleTapGuard();
  const resume = useAction(async () => {
    // Location may have been switched off during the pause, or a one-time permission has expired.
    if (!(await requireLocation())) return;
    await tracking.resumeSession();
    playHaptic('impact');
  }, 'We couldn’t resume the route. Try again.');
  return (
    <>
      <Button
        label="Resume"
        icon="play"
        variant="brand"
        isBusy={resume.isRunning}
        isDisabled={isGuarded}
        className="min-w-[45%] grow"
        onPress={resume.run}
      />
      <PromptSheet prompt={prompt} />
    </>
  );
}

function FinishButton({ guidance }: { guidance: Guidance }): ReactNode {
  const { tracking } = useServices();
  const navigation = useDayNavigation();
  const { units } = useSettings().settings;
  const [isConfirming, setIsConfirming] = useState(false);
  const finish = useAction(async () => {
    const sessionId = await tracking.finishSession();
    if (sessionId === null) return;
    playHaptic('success');
    navigation.navigate('DaySummary', { sessionId });
  }, 'We couldn’t finish the route. Try again.');

  return (
    <>
      <Button
        label="Finish"
        icon="flag"
        variant={guidance.banner.kind === 'paused' ? 'secondary' : 'primary'}
        isBusy={finish.isRunning}
        className="min-w-[45%] grow"
        onPress={guidance.needsFinishConfirmation ? () => setIsConfirming(true) : finish.run}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Finish here?"
        message={`There’s still ${formatShortDistance(guidance.distanceLeftM, units)} to go. Finishing saves what you’ve done and stops the alerts. For a break, pause instead.`}
        confirmLabel="Finish route"
        cancelLabel="Keep going"
        isBusy={finish.isRunning}
        onConfirm={finish.run}
      />
    </>
  );
}
