import { createThemedStyles, Text } from '@xomnho/design';
import { View } from 'react-native';

import type { Message } from '../../records';
import { MessageAttachment } from './MessageAttachment';

export function UserBubble({ isQueued, text }: { isQueued?: boolean; text: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, isQueued && styles.queuedBubble]} testID="user-message">
      <Text selectable color={isQueued ? 'textMuted' : 'onUserBubble'}>
        {text}
      </Text>
    </View>
  );
}

export function UserMessage({ message }: { message: Message }) {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <MessageAttachment message={message} />
      {message.text !== '' && <UserBubble text={message.text} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  bubble: {
    alignSelf: 'flex-end',
    backgroundColor: colors.userBubble,
    borderBottomRightRadius: radius.xs,
    borderColor: colors.userBubble,
    borderRadius: 22,
    borderWidth: 1.5,
    maxWidth: '80%',
    paddingHorizontal: 14.5,
    paddingVertical: 8.5,
  },
  message: { alignItems: 'flex-end', gap: spacing[1] },
  queuedBubble: {
    backgroundColor: colors.surface,
    borderColor: colors.borderStrong,
    borderStyle: 'dashed',
  },
}));
