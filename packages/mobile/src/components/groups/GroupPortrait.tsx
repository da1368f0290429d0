// A group's initials, name and description, large and centred.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Avatar from '../basics/Avatar';

interface GroupPortraitProps {
  id: string;
  name: string;
  summary: string;
  description: string;
}

export default function GroupPortrait({
  id,
  name,
  summary,
  description,
}: GroupPortraitProps): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={styles.avatar}>
        <Avatar id={id} displayName={name} size={80} />
      </View>
      <View>
        <AppText role="heading" variant="heading" centered>
          {name}
        </AppText>
        <AppText variant="small" color="quiet" centered>
          {summary}
        </AppText>
      </View>
      {description !== '' && (
        <AppText selectable centered>
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.m },
  avatar: { alignSelf: 'center' },
});
