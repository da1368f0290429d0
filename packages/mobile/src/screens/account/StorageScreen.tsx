// Everything that counts towards the rider's storage, so that they can free some.

import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import StoredMediaRow from '../../components/account/plan/StoredMediaRow';
import UsageBar from '../../components/account/plan/UsageBar';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/lists/PagedList';
import EmptyState from '../../components/states/EmptyState';
import { useMe } from '../../hooks/useMe';
import { useListMediaInfiniteQuery } from '../../services/media';

export default function StorageScreen(): ReactElement {
  const { t } = useTranslation();
  const { tier, storageUsedBytes } = useMe();
  const query = useListMediaInfiniteQuery({});
  return (
    <Screen title={t('account.storage.title')} scrolls={false}>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        renderItem={media => <StoredMediaRow media={media} />}
        header={
          <UsageBar
            tier={tier}
            allowance="storageBytes"
            amount={storageUsedBytes}
          />
        }
        empty={
          <EmptyState
            glyph={Images}
            title={t('account.storage.empty')}
            message={t('account.storage.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
