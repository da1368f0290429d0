// A page that says one thing, such as why a link no longer works.

import type { ReactElement, ReactNode } from 'react';
import Page from './parts/Page';

interface MessagePageProps {
  title: string;
  text: string;
  children?: ReactNode;
}

export default function MessagePage({
  title,
  text,
  children,
}: MessagePageProps): ReactElement {
  return (
    <Page title={title}>
      <h1>{title}</h1>
      <p>{text}</p>
      {children}
    </Page>
  );
}
