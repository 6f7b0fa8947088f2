import { useState } from 'react';
import { WORDING } from '@/constants/wording';
import { useSession } from '@/context/session';
import { useEnvironments } from './use-environments';
import { useTask } from './use-task';

export function useSignIn() {
  const session = useSession();
  const environments = useEnvironments();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [tried, setTried] = useState(false);
  const { chosen } = environments;

  const { run, busy, error } = useTask(
    async () => {
      setTried(true);
      if (!environments.environments) await environments.retry();
      if (chosen && email.trim() && password) await session.signIn(chosen, email, password);
    },
    { inline: true },
  );

  const unless = (given: unknown, message: string) => (tried && !given ? message : undefined);
  const unlisted = !environments.environments && environments.error;
  const errors = {
    environment: unlisted ? WORDING.connectToSignIn : unless(chosen, 'Choose your environment'),
    email: unless(email.trim(), 'Enter your email'),
    password: unless(password, 'Enter your password'),
  };
  return { environments, email, setEmail, password, setPassword, errors, error, busy, submit: () => run() };
}
