// The words of a message, with each web address in them ready to open.

import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useDevice } from '../../../context/RuntimeContext';
import { useAttempt } from '../../../hooks/useAttempt';
import type { ColorName } from '../../../theme/tokens';
import AppText from '../../basics/AppText';

interface MessageTextProps {
  text: string;
  color: ColorName;
}

// Captured, so that a split leaves the addresses at the odd places. Punctuation
// at the end belongs to the sentence.
const WEB_ADDRESS = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)'])/i;

export default function MessageText({
  text,
  color,
}: MessageTextProps): ReactElement {
  const { links } = useDevice();
  const attempt = useAttempt();
  return (
    <AppText color={color} style={styles.text}>
      {text.split(WEB_ADDRESS).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text
            key={index}
            role="link"
            onPress={() => attempt(links.openWebPage(part))}
            style={styles.link}
          >
            {part}
          </Text>
        )
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: 14, paddingVertical: 11 },
  link: { textDecorationLine: 'underline' },
});
