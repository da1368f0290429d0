// For a reader with no app: where to get it, and what to do then.

import type { ReactElement, ReactNode } from 'react';
import { usePage } from '../PageContext';

interface GetTheAppProps {
  children: ReactNode;
}

export default function GetTheApp({ children }: GetTheAppProps): ReactElement {
  const { t, settings } = usePage();
  const stores = [
    { name: 'App Store', url: settings.APP_STORE_URL },
    { name: 'Google Play', url: settings.PLAY_STORE_URL },
  ].filter(store => store.url);

  return (
    <section className="tile">
      <h2>{t('invitePage.noAppTitle')}</h2>
      {children}
      {stores.length > 0 && (
        <div className="stores">
          {stores.map(({ name, url }) => (
            <a key={name} className="button" href={url}>
              {name}
            </a>
          ))}
        </div>
      )}
    </section>
  );
}
