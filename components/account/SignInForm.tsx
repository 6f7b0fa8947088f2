import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/theme';
import { useSession } from '@/context/session';
import { useSignIn } from '@/hooks/use-sign-in';
import { EmailField } from './EmailField';
import { EnvironmentPicker } from './EnvironmentPicker';
import { ResetPasswordSheet } from './ResetPasswordSheet';

export function SignInForm() {
  const { environments, email, setEmail, password, setPassword, errors, error, busy, submit } = useSignIn();
  const barred = useStore(useSession().state, (state) => state.barred);
  const [hidden, setHidden] = useState(true);
  const [resetting, setResetting] = useState(false);
  const passwordInput = useRef<TextInput>(null);
  return (
    <>
      {barred && (
        <Notice
          tone="waiting"
          title="You were signed out"
          detail="Anything not yet sent is kept until you sign in again."
        />
      )}
      <EnvironmentPicker list={environments} error={errors.environment} />
      <EmailField
        label="Email"
        value={email}
        onChangeText={setEmail}
        error={errors.email}
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <Field
        ref={passwordInput}
        label="Password"
        icon="lock-outline"
        value={password}
        onChangeText={setPassword}
        error={errors.password}
        secureTextEntry={hidden}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
        trailing={
          <IconButton
            icon={hidden ? 'eye-outline' : 'eye-off-outline'}
            label={hidden ? 'Show what I typed' : 'Hide what I typed'}
            colour="muted"
            onPress={() => setHidden(!hidden)}
          />
        }
      />
      <Notice title={error} />
      <Button label="Sign in" busy={busy} onPress={submit} style={{ marginTop: SPACE.small }} />
      <Button label="Forgot password?" variant="plain" onPress={() => setResetting(true)} />
      {resetting && <ResetPasswordSheet email={email} onClose={() => setResetting(false)} />}
    </>
  );
}
