// On a rider's page: the groups that we share, and the rides they posted there.

import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAllPages } from '../../hooks/useAllPages';
import { useFormat } from '../../hooks/useFormat';
import { useListGroupsInfiniteQuery } from '../../services/groups/groups';
import { useListPostedRidesInfiniteQuery } from '../../services/groups/posts';
import { spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import SectionHeader from '../basics/SectionHeader';
import NextPageButton from '../lists/NextPageButton';
import EmptyState from '../states/EmptyState';
import Loaded from '../states/Loaded';
import PostedRide from './feed/PostedRide';
import GroupRow from './GroupRow';

interface InCommonProps {
  userId: string;
}

function PostedRides({ userId }: InCommonProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useListPostedRidesInfiniteQuery(userId);
  const currentData = query.currentData?.pages.flatMap(page => page.items);
  return (
    <View style={styles.rides}>
      <SectionHeader title={t('tracks.rider.rides')} />
      <Loaded query={{ ...query, currentData }}>
        {posts =>
          posts.map(post => (
            <PostedRide
              key={post.id}
              post={post}
              date={format.date(post.createdAt)}
            />
          ))
        }
      </Loaded>
      {currentData?.length === 0 && (
        <AppText variant="small" color="quiet">
          {t('tracks.rider.noRides')}
        </AppText>
      )}
      <NextPageButton query={query} label={t('tracks.rider.earlier')} />
    </View>
  );
}

export default function InCommon({ userId }: InCommonProps): ReactElement {
  const { t } = useTranslation();
  const query = useListGroupsInfiniteQuery({
    scope: 'mine',
    sharedWith: userId,
  });
  const currentData = useAllPages(query);
  if (currentData?.length === 0) {
    return (
      <EmptyState
        glyph={Users}
        title={t('tracks.rider.noGroups')}
        message={t('tracks.rider.noRides')}
      />
    );
  }
  return (
    <Loaded query={{ ...query, currentData }}>
      {groups => (
        <>
          <View>
            <SectionHeader title={t('tracks.rider.groups')} />
            {groups.map(group => (
              <GroupRow key={group.id} group={group} />
            ))}
          </View>
          <PostedRides userId={userId} />
        </>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ rides: { gap: spacing.s } });
