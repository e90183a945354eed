import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { View } from 'react-native';

import { SummaryCard } from '@/components/summary/SummaryCard';
import { ACTIVITIES } from '@/components/trips/activities';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormBody } from '@/components/ui/FormBody';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ScreenFallback } from '@/components/ui/ScreenFallback';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextField } from '@/components/ui/TextField';
import { PRIVACY_RADIUS_M, trimSharePath } from '@/domain/sharePath';
import { useAction } from '@/hooks/useAction';
import { useExternalActions } from '@/hooks/useExternalActions';
import { useServices } from '@/hooks/useServices';
import { type SessionDetails, useSessionDetails } from '@/hooks/useSessionDetails';
import { useSettings } from '@/hooks/useSettings';
import { useShareDraft } from '@/hooks/useShareDraft';
import type { RootScreenProps } from '@/navigation/types';
import { discardShareDraft, saveShareDraft } from '@/services/shareDrafts';
import { formatDayTitle } from '@/utils/formatDay';
import { formatDistance, formatShortDistance } from '@/utils/formatUnits';

const MAX_CAPTION_LENGTH = 200;

export function ShareScreen({ route }: RootScreenProps<'Share'>): ReactNode {
  const { details, queries } = useSessionDetails(route.params.sessionId);
  const draftQuery = useShareDraft(route.params.sessionId);
  if (!details || draftQuery.data === undefined) {
    return <ScreenFallback subject="recording" queries={[...queries, draftQuery]} />;
  }
  return <ShareEditor {...details} draftCaption={draftQuery.data} />;
}

interface ShareEditorProps extends SessionDetails {
  draftCaption: string | null;
}

function ShareEditor({ session, points, day, trip, draftCaption }: ShareEditorProps): ReactNode {
  const navigation = useNavigation();
  const services = useServices();
  const { sharing } = services.device;
  const { units } = useSettings().settings;
  const { copyText } = useExternalActions();
  const cardRef = useRef<View>(null);
  const sharedPoints = useMemo(() => trimSharePath(points), [points]);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const hasDraft = draftCaption !== null;
  const defaultCaption = `I ${ACTIVITIES[trip.activity].pastTense} ${formatDistance(session.distanceM, units)} on day ${day.dayNumber} of ${trip.title}.`;
  const { control, reset } = useForm({
    defaultValues: { caption: draftCaption ?? defaultCaption },
  });
  const caption = useWatch({ control, name: 'caption' }).trim();

  const draftSave = useAction(
    (text: string) => saveShareDraft(services, session.id, text),
    'We couldn’t save your draft.',
  );
  const draftDiscard = useAction(async () => {
    await discardShareDraft(services, session.id);
    reset({ caption: defaultCaption });
    setIsConfirmingDiscard(false);
  }, 'We couldn’t discard your draft. Try again.');
  const share = useAction(
    () => sharing.shareViewAsImage(cardRef, caption),
    'We couldn’t share your day. Try again.',
  );

  return (
    <>
      <ScreenHeader
        title="Share your day"
        titleVariant="sectionTitle"
        subtitle={hasDraft ? 'Draft saved' : undefined}
        onBack={navigation.goBack}
        trailing={
          hasDraft && (
            <IconButton
              icon="trash-outline"
              label="Discard draft"
              onPress={() => setIsConfirmingDiscard(true)}
            />
          )
        }
      />
      <FormBody
        footer={
          <>
            {!sharing.canShareTextWithImage && (
              <Button
                label="Copy text"
                icon="copy-outline"
                variant="secondary"
                isDisabled={caption === ''}
                onPress={() => copyText(caption, 'Text')}
                className="flex-1"
              />
            )}
            <Button
              label="Share"
              icon="share-outline"
              isBusy={share.isRunning}
              onPress={share.run}
              className="flex-1"
            />
          </>
        }
      >
        <SummaryCard
          captureRef={cardRef}
          title={formatDayTitle(day)}
          session={session}
          points={sharedPoints}
          caption={caption}
        />
        <TextField
          control={control}
          name="caption"
          label="Caption"
          multiline
          maxLength={MAX_CAPTION_LENGTH}
          onChangeText={draftSave.run}
        />
        <Notice
          tone="primary"
          icon="shield-checkmark-outline"
          message={`The picture has no map or coordinates, and leaves out your first and last ${formatShortDistance(PRIVACY_RADIUS_M, units)}.`}
        />
      </FormBody>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        title="Discard this draft?"
        message="The caption goes back to the suggested one."
        confirmLabel="Discard"
        onConfirm={draftDiscard.run}
        isDestructive
      />
    </>
  );
}
