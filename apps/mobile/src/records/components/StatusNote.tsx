import { createThemedStyles, Icon, Text, useAnnouncement } from '@xomnho/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

interface StatusNoteProps {
  status: 'waiting' | 'failed';
  text: string;
}

/** A caption that says why a message or a decision has not reached the server. */
export function StatusNote({ status, text }: StatusNoteProps) {
  const styles = useStyles();
  const isFailed = status === 'failed';
  const color = isFailed ? 'danger' : 'textSubtle';
  useAnnouncement(text);
  return (
    <View role={isFailed ? 'alert' : undefined} style={styles.note}>
      <Icon icon={isFailed ? CircleAlert : Clock} size={14} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  note: { alignItems: 'center', flexDirection: 'row', gap: spacing[1], maxWidth: '100%' },
  text: { flexShrink: 1 },
}));
