import type { ReactNode } from 'react';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { NewPasswordForm } from '@/components/auth/NewPasswordForm';
import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/hooks/useServices';
import type { RootScreenProps } from '@/navigation/types';

export function NewPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'NewPassword'>): ReactNode {
  const { email } = route.params;
  const { auth } = useServices();

  async function signIn(newPassword: string): Promise<void> {
    try {
      await auth.signIn(email, newPassword);
      showToast('success', 'Password saved');
    } catch {
      // The code is used up, so any further attempt belongs on the sign-in form.
      showToast('success', 'Password saved. Sign in to continue.');
      navigation.popTo('SignIn');
    }
  }

  return (
    <AuthLayout
      title="Check your email"
      message={`If ${email} has an account, a code is on its way.`}
      onBack={navigation.goBack}
    >
      <NewPasswordForm email={email} onPasswordChanged={signIn} />
    </AuthLayout>
  );
}
