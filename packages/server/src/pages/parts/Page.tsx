// The frame of every web page.

import type { ReactElement, ReactNode } from 'react';
import { assetPath } from '../assets';
import { usePage } from '../PageContext';
import Logo from './Logo';

interface PageProps {
  title: string;
  head?: ReactNode;
  children: ReactNode;
}

export default function Page({
  title,
  head,
  children,
}: PageProps): ReactElement {
  const { language, settings } = usePage();
  const { PUBLIC_URL } = settings;
  return (
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta name="format-detection" content="telephone=no" />
        <title>{title}</title>
        <link rel="icon" href={assetPath(PUBLIC_URL, 'logo.svg')} />
        <link rel="stylesheet" href={assetPath(PUBLIC_URL, 'page.css')} />
        {head}
      </head>
      <body>
        <header>
          <Logo width={32} height={32} aria-hidden />
          Softpedal
        </header>
        <main>{children}</main>
      </body>
    </html>
  );
}
