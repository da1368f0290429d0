// A page that keeps itself current. Its script renews each child that has an id.

import type { ReactElement, ReactNode } from 'react';
import { assetPath } from '../assets';
import { usePage } from '../PageContext';
import Page from './Page';

interface LivePageProps {
  title: string;
  everyMs: number;
  headline: ReactNode;
  children: ReactNode;
}

export default function LivePage({
  title,
  everyMs,
  headline,
  children,
}: LivePageProps): ReactElement {
  const { t, settings } = usePage();
  const head = (
    <>
      <script
        defer
        src={assetPath(settings.PUBLIC_URL, 'refresh.js')}
        data-every-ms={everyMs}
      />
      <noscript>
        <meta httpEquiv="refresh" content="15; url=?refresh" />
      </noscript>
    </>
  );
  return (
    <Page title={title} head={head}>
      <div id="headline">{headline}</div>
      <p id="offline" className="tile warning" role="alert" hidden>
        {t('sosPage.offline')}
      </p>
      {children}
    </Page>
  );
}
