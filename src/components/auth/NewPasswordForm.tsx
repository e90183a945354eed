import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { type ApiProblem, getApiProblem } from '@/api/apiProblem';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '@/components/auth/authSchemas';
import { PasswordField } from '@/components/auth/PasswordField';
import { ProblemNotice } from '@/components/auth/ProblemNotice';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/showToast';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/hooks/useServices';

interface NewPasswordFormProps {
  email: string;
  onPasswordChanged(newPassword: string): Promise<void>;
}

export function NewPasswordForm({ email, onPasswordChanged }: NewPasswordFormProps): ReactNode {
  const { auth } = useServices();
  const [problem, setProblem] = useState<ApiProblem | null>(null);
  const [isResending, setIsResending] = useState(false);
  const { control, handleSubmit, setError, resetField, formState } = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { code: '', newPassword: '' },
  });

  const changePassword = handleSubmit(async ({ code, newPassword }) => {
    setProblem(null);
    try {
      await auth.confirmPasswordReset({ email, code, newPassword });
      await onPasswordChanged(newPassword);
    } catch (error) {
      const apiProblem = getApiProblem(error);
      if (apiProblem.kind === 'rejected') {
        setError('code', { message: 'This code is wrong or has expired' });
      } else {
        setProblem(apiProblem);
      }
    }
  });

  async function resendCode(): Promise<void> {
    setProblem(null);
    setIsResending(true);
    try {
      await auth.requestPasswordReset(email);
      resetField('code');
      showToast('success', 'A new code is on its way');
    } catch (error) {
      setProblem(getApiProblem(error));
    } finally {
      setIsResending(false);
    }
  }

  return (
    <View className="gap-3">
      <TextField
        control={control}
        name="code"
        label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={control}
        name="newPassword"
        label="New password"
        placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
        autoComplete="new-password"
        onSubmitEditing={() => changePassword()}
      />
      {problem && <ProblemNotice problem={problem} />}
      <View className="mt-2 gap-1">
        <Button label="Save and sign in" isBusy={formState.isSubmitting} onPress={changePassword} />
        <Button label="Send a new code" variant="link" isBusy={isResending} onPress={resendCode} />
      </View>
    </View>
  );
}
