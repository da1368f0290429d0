// Fetches more of a paged list that has no scrolling of its own.

import type { ReactElement } from 'react';
import type { PagedQuery } from '../../services/query';
import Button from '../controls/Button';
import FailureNotice from '../states/FailureNotice';

interface NextPageButtonProps {
  query: PagedQuery<unknown>;
  label: string;
}

export default function NextPageButton({
  query,
  label,
}: NextPageButtonProps): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <>
      {!query.isFetching && <FailureNotice error={query.error} />}
      <Button
        look="text"
        label={label}
        busy={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </>
  );
}
