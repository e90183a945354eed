import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { type ApiProblem, getApiProblem } from '@/api/apiProblem';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { signInSchema } from '@/components/auth/authSchemas';
import { EmailField } from '@/components/auth/EmailField';
import { PasswordField } from '@/components/auth/PasswordField';
import { ProblemNotice } from '@/components/auth/ProblemNotice';
import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/playHaptic';
import { useAuth } from '@/hooks/useAuth';
import { useServices } from '@/hooks/useServices';
import type { RootScreenProps } from '@/navigation/types';

const FIRST_SIGN_IN_TEXT = {
  title: 'Your trip starts here',
  message: 'Sign in with the account you booked with.',
  offlineMessage: 'Connect to sign in the first time',
};

const EXPIRED_SIGN_IN_TEXT = {
  title: 'Welcome back',
  message: 'Sign in again to get updates. Your saved trips stay on this phone.',
  offlineMessage: 'Connect to sign in again. Your saved trips still work.',
};

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactNode {
  const { auth } = useServices();
  // Read once, so that the text does not change while the screen closes after a sign-in.
  const [expiredUser] = useState(useAuth().user);
  const [problem, setProblem] = useState<ApiProblem | null>(null);
  const { control, handleSubmit, setError, setFocus, getValues, formState } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: expiredUser?.email ?? '', password: '' },
  });
  const text = expiredUser ? EXPIRED_SIGN_IN_TEXT : FIRST_SIGN_IN_TEXT;

  const signIn = handleSubmit(async ({ email, password }) => {
    setProblem(null);
    try {
      await auth.signIn(email, password);
    } catch (error) {
      playHaptic('warning');
      const apiProblem = getApiProblem(error);
      if (apiProblem.kind === 'unauthorized') {
        setError('password', { message: 'Email or password is incorrect' });
      } else {
        setProblem(apiProblem);
      }
    }
  });

  return (
    <AuthLayout
      title={text.title}
      message={text.message}
      onBack={expiredUser ? navigation.goBack : undefined}
    >
      <View className="gap-3">
        <EmailField
          control={control}
          name="email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          onSubmitEditing={() => signIn()}
        />
        {problem && <ProblemNotice problem={problem} offlineMessage={text.offlineMessage} />}
        <View className="mt-2 gap-1">
          <Button label="Sign in" isBusy={formState.isSubmitting} onPress={signIn} />
          <Button
            label="Forgot password"
            variant="link"
            onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
          />
        </View>
      </View>
    </AuthLayout>
  );
}
