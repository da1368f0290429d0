// What a browser gets in place of the API's JSON error.

import type { ReactElement } from 'react';
import MessagePage from './MessagePage';
import { usePage } from './PageContext';

interface ErrorPageProps {
  cause: 'unknown' | 'unavailable';
}

export default function ErrorPage({ cause }: ErrorPageProps): ReactElement {
  const { t } = usePage();
  return (
    <MessagePage
      title={t(`errorPage.${cause}Title`)}
      text={t(`errorPage.${cause}`)}
    />
  );
}
