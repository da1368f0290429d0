// For a screen that needs a record before it can draw anything: until then it
// shows a spinner or the error, with a way back.

import type { ReactElement } from 'react';
import { toFailure } from '../../helpers/failure';
import type { Query } from '../../services/query';
import Loaded from '../states/Loaded';
import Screen from './Screen';

interface LoadedScreenProps<Data> {
  query: Query<Data>;
  children(data: Data): ReactElement;
}

export default function LoadedScreen<Data>({
  query,
  children,
}: LoadedScreenProps<Data>): ReactElement {
  // A record that was deleted or closed to the rider must not linger on screen.
  const isGone = toFailure(query.error).code === 'not_found';
  const currentData = isGone ? undefined : query.currentData;
  if (currentData !== undefined) return children(currentData);
  return (
    <Screen>
      <Loaded query={{ ...query, currentData }}>{() => null}</Loaded>
    </Screen>
  );
}
