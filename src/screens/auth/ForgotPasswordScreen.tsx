import type { ReactNode } from 'react';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { ResetRequestForm } from '@/components/auth/ResetRequestForm';
import type { RootScreenProps } from '@/navigation/types';

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ForgotPassword'>): ReactNode {
  return (
    <AuthLayout
      title="Reset your password"
      message="We’ll email you a six-digit code. New here? This also sets your first password."
      onBack={navigation.goBack}
    >
      <ResetRequestForm
        initialEmail={route.params.email}
        onContinue={(email) => navigation.navigate('NewPassword', { email })}
      />
    </AuthLayout>
  );
}
