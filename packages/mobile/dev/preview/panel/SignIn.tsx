// The caught mail, and the demo riders to sign in as.

import { SECOND_MS } from '@softpedal/shared';
import axios from 'axios';
import { useEffect, useState, type ReactElement } from 'react';
import { fetchMail, type Demo, type Mail } from '../devTools';
import type { PreviewPhone } from '../phone';

interface SignInProps {
  phone: PreviewPhone;
  demo: Demo;
}

export default function SignIn({ phone, demo }: SignInProps): ReactElement {
  const [latest, setLatest] = useState<Mail>();

  useEffect(() => {
    const timer = setInterval(
      async () => setLatest((await fetchMail()).at(-1)),
      SECOND_MS
    );
    return () => clearInterval(timer);
  }, []);

  async function signInAs(email: string): Promise<void> {
    await axios.post('/auth/code', { email });
    const code = (await fetchMail()).at(-1)?.text.match(/\d{6}/)?.[0];
    const { data } = await axios.post('/auth/verify', { email, code });
    // A regular answered the question about location long ago.
    phone.world.set({ locationPermission: phone.world.get().locationAnswer });
    await phone.signIn(data);
  }

  return (
    <section>
      <h2>Sign in</h2>
      {demo.riders.map(({ name, email, role }) => (
        <button key={email} title={email} onClick={() => signInAs(email)}>
          <strong>{name}</strong>
          <br />
          {role}
        </button>
      ))}
      {latest ? (
        <p>
          Mail to {latest.to}: <strong>{latest.subject}</strong>
        </p>
      ) : (
        <p>Or use any address in the app. Its code appears here.</p>
      )}
      <p>
        The club’s Saturday and feed are under <strong>Groups</strong>, and{' '}
        <strong>Routes</strong> will find you a café loop.
      </p>
    </section>
  );
}
