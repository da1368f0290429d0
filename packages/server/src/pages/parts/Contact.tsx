// The operator's address, after a few words on what to write to it about.

import type { ReactElement } from 'react';
import { supportAddress } from '../../services/accounts/support';
import { usePage } from '../PageContext';

export default function Contact({ lead }: { lead: string }): ReactElement {
  const address = supportAddress(usePage().settings);
  return (
    <p className="quiet">
      {lead} <a href={`mailto:${address}`}>{address}</a>
    </p>
  );
}
