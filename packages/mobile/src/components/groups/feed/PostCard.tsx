// The look of a post: who and when, the photos, and then the caption.

import { useNavigation } from '@react-navigation/native';
import type { Post, Rider } from '@softpedal/shared';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { radius, spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Avatar from '../../basics/Avatar';
import Touchable from '../../controls/Touchable';
import PhotoMosaic from './PhotoMosaic';

interface PostCardProps {
  post: Pick<Post, 'caption' | 'mediaIds'>;
  author: Rider;
  /** Under the author's name. */
  status: string;
  control: ReactNode;
  /** Under the caption. */
  children: ReactNode;
}

export default function PostCard({
  post: { caption, mediaIds },
  author,
  status,
  control,
  children,
}: PostCardProps): ReactElement {
  const { colors } = useAppearance();
  const navigation = useNavigation();
  return (
    <View style={[styles.card, { borderColor: colors.hairline }]}>
      <View style={styles.header}>
        <Touchable
          style={[styles.header, styles.fill]}
          onPress={() => navigation.navigate('Rider', { userId: author.id })}
        >
          <Avatar {...author} />
          <View style={styles.fill}>
            <AppText variant="strong" numberOfLines={1}>
              {author.displayName}
            </AppText>
            <AppText variant="small" color="quiet">
              {status}
            </AppText>
          </View>
        </Touchable>
        {control}
      </View>
      {mediaIds.length > 0 && <PhotoMosaic mediaIds={mediaIds} />}
      {caption !== '' && <AppText selectable>{caption}</AppText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.m,
    marginTop: spacing.m,
    padding: spacing.m,
    borderRadius: radius.xl,
    borderWidth: 1,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  fill: { flex: 1 },
});
