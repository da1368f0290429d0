// The addresses that other apps open with this one: links, and files.

import type { PropsWithChildren, ReactNode } from 'react';
import { AppRegistry, Linking } from 'react-native';
import type { Log } from '../../log';
import { createMailbox, type Mailbox } from '../mailbox';
import { isAndroid } from '../platform';

interface Incoming {
  links: Mailbox<string>;
  files: Mailbox<string>;
}

const NoWrapper = ({ children }: PropsWithChildren): ReactNode => children;

export function watchIncoming(log: Log): Incoming {
  const links = createMailbox<string>();
  const files = createMailbox<string>();
  // On Android another app could name one of our own files in a `file:` address.
  const fileScheme = isAndroid() ? 'content:' : 'file:';

  function sort(url?: string | null): void {
    if (url) (url.startsWith(fileScheme) ? files : links).post(url);
  }

  Linking.addEventListener('url', ({ url }) => sort(url));
  // This runs whenever the screens start, which can be long after a wake. On
  // iOS, SceneDelegate gives them the launching address as a prop.
  AppRegistry.setWrapperComponentProvider(({ initialProps }) => {
    if (isAndroid())
      Linking.getInitialURL().then(sort, log.errorIn('read the launch link'));
    else sort(initialProps?.launchUrl);
    return NoWrapper;
  });
  return { links, files };
}
