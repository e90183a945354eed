import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { type ApiProblem, getApiProblem } from '@/api/apiProblem';
import { resetRequestSchema } from '@/components/auth/authSchemas';
import { EmailField } from '@/components/auth/EmailField';
import { ProblemNotice } from '@/components/auth/ProblemNotice';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useServices';

interface ResetRequestFormProps {
  initialEmail: string;
  onContinue(email: string): void;
}

export function ResetRequestForm({ initialEmail, onContinue }: ResetRequestFormProps): ReactNode {
  const { auth } = useServices();
  const [problem, setProblem] = useState<ApiProblem | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: initialEmail },
  });

  const requestCode = handleSubmit(async ({ email }) => {
    setProblem(null);
    try {
      await auth.requestPasswordReset(email);
      onContinue(email);
    } catch (error) {
      setProblem(getApiProblem(error));
    }
  });

  return (
    <View className="gap-3">
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => requestCode()}
      />
      {problem && <ProblemNotice problem={problem} />}
      <View className="mt-2 gap-1">
        <Button label="Send code" isBusy={formState.isSubmitting} onPress={requestCode} />
        <Button
          label="I already have a code"
          variant="link"
          onPress={handleSubmit(({ email }) => onContinue(email))}
        />
      </View>
    </View>
  );
}
