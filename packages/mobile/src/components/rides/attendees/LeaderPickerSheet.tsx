// A sheet for choosing who leads: me, a friend or a fellow member. It closes on a choice.

import type { Rider } from '@softpedal/shared';
import Hand from 'lucide-react-native/icons/hand';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAcquaintances } from '../../../hooks/rides/useAcquaintances';
import { useMe } from '../../../hooks/useMe';
import Avatar from '../../basics/Avatar';
import SearchField from '../../forms/SearchField';
import Sheet from '../../layout/Sheet';
import NextPageButton from '../../lists/NextPageButton';
import Row from '../../lists/Row';
import EmptyState from '../../states/EmptyState';
import FailureNotice from '../../states/FailureNotice';
import Spinner from '../../states/Spinner';

interface LeaderPickerProps {
  /** Those who have a role already, or cannot go. */
  excludedIds: string[];
  onPick(rider: Rider): void;
  /** With this, "Nobody yet" is on offer too. */
  onPickNobody?(): void;
  onClose(): void;
}

function Candidates({
  excludedIds,
  onPick,
  onPickNobody,
  onClose,
}: LeaderPickerProps): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const [search, setSearch] = useState('');
  const lists = useAcquaintances(search);
  const queries = lists.map(({ query }) => query);
  const failed = queries.find(query => query.error);
  const growing = queries.find(query => query.hasNextPage);
  const isLoading = !failed && queries.some(query => !query.currentData);
  const candidates = [
    ...(search === '' ? [me] : []),
    ...lists.flatMap(({ riders }) => riders),
  ].filter(({ id }) => !excludedIds.includes(id));

  return (
    <>
      <SearchField
        label={t('rides.invite.search')}
        value={search}
        onChangeText={setSearch}
      />
      <View>
        {onPickNobody && search === '' && (
          <Row
            glyph={Hand}
            title={t('planning.leader.nobody')}
            detail={t('planning.leader.nobodyHint')}
            onPress={() => {
              onClose();
              onPickNobody();
            }}
          />
        )}
        {candidates.map(({ id, displayName, photoUrl }) => (
          <Row
            key={id}
            leading={
              <Avatar id={id} displayName={displayName} photoUrl={photoUrl} />
            }
            title={displayName}
            detail={id === me.id && t('planning.leader.me')}
            onPress={() => {
              onClose();
              onPick({ id, displayName, photoUrl });
            }}
          />
        ))}
      </View>
      {isLoading && <Spinner />}
      {failed && (
        <FailureNotice error={failed.error} onRetry={failed.refetch} />
      )}
      {!isLoading && !failed && candidates.length === 0 && (
        <EmptyState
          glyph={UserSearch}
          title={t(
            search === '' ? 'rides.invite.noFriends' : 'rides.invite.noMatch'
          )}
        />
      )}
      {growing && !failed && (
        <NextPageButton query={growing} label={t('routes.showMore')} />
      )}
    </>
  );
}

export default function LeaderPickerSheet(
  props: LeaderPickerProps
): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('planning.leader.choose')} onClose={props.onClose}>
      <Candidates {...props} />
    </Sheet>
  );
}
