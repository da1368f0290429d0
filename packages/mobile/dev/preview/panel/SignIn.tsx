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
    await phone.signIn(data);
  }

  return (
    <>
      <section>
        <h2>Sign in as a demo rider</h2>
        {demo.riders.map(({ name, email }) => (
          <button key={email} title={email} onClick={() => signInAs(email)}>
            {name}
          </button>
        ))}
      </section>
      <section>
        <h2>Caught mail</h2>
        {latest ? (
          <p>
            <strong>{latest.subject}</strong>
            <br />
            to {latest.to}
          </p>
        ) : (
          <p>Sign in with any address, and its code appears here.</p>
        )}
      </section>
    </>
  );
}
