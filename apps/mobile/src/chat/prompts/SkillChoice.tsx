import { Button, createThemedStyles } from '@xomnho/design';
import { View } from 'react-native';

import type { AttachmentProps } from '../../records';
import { useReroute } from './useReroute';

export function SkillChoice({ attachment, message }: AttachmentProps<'skillChoice'>) {
  const styles = useStyles();
  const { isQueued, rerouteMessage, statusNote } = useReroute(message.id);
  if (attachment.isUsed) return null;
  return (
    <View style={styles.options} testID="skill-choice">
      {attachment.options.map(({ label, skill }) => (
        <Button
          key={skill}
          compact
          variant="secondary"
          label={label}
          disabled={isQueued}
          onPress={() => void rerouteMessage(skill)}
        />
      ))}
      {statusNote}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  options: { gap: spacing[2], marginBottom: spacing[1], marginTop: spacing[2] },
}));
