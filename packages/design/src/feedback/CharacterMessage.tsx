import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../artwork/Avatar';
import type { CharacterAppearance } from '../artwork/Character';
import { Text } from '../text/Text';
import { spacing } from '../theme/tokens';

export interface CharacterMessageProps {
  title: string;
  message?: ReactNode;
  character?: CharacterAppearance;
}

/** A centred avatar, title and message: the body of a dialog or of a notice sheet. */
export function CharacterMessage({ title, message, character }: CharacterMessageProps) {
  return (
    <View style={styles.container}>
      {character && <Avatar {...character} size={120} style={styles.avatar} />}
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.5} align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing[1], paddingHorizontal: spacing[2], paddingVertical: spacing[1] },
  avatar: { alignSelf: 'center', marginBottom: spacing[2] },
});
