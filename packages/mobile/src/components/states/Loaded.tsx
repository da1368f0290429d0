// Shows a query's data once it is here, and until then a spinner or its error.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toFailure } from '../../helpers/failure';
import { useFailureText } from '../../hooks/useFailureText';
import type { Query } from '../../services/query';
import EmptyState from './EmptyState';
import Spinner from './Spinner';

interface LoadedProps<Data> {
  query: Query<Data>;
  children(data: Data): ReactNode;
}

export default function Loaded<Data>({
  query,
  children,
}: LoadedProps<Data>): ReactNode {
  const { t } = useTranslation();
  const failureText = useFailureText();
  if (query.currentData !== undefined) return children(query.currentData);
  if (!query.error || query.isFetching) return <Spinner />;
  return (
    <EmptyState
      glyph={
        toFailure(query.error).code === 'unreachable' ? CloudOff : CircleAlert
      }
      title={failureText(query.error)}
      action={{
        look: 'secondary',
        label: t('common.retry'),
        onPress: query.refetch,
      }}
    />
  );
}
