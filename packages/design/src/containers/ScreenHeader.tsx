import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import type { IconComponent } from '../text/Icon';
import { Text } from '../text/Text';
import { size, spacing } from '../theme/tokens';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  back?: { label: string; onPress: () => void; icon?: IconComponent };
  actions?: ReactNode;
}

/** The title is large unless the header has a back button or a subtitle. */
export function ScreenHeader({ title, subtitle, back, actions }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {back && (
        <IconButton
          icon={back.icon ?? ChevronLeft}
          label={back.label}
          onPress={back.onPress}
          style={styles.back}
        />
      )}
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            variant={back || subtitle ? 'title' : 'display'}
            maxFontSizeMultiplier={1.3}
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            color="textSubtle"
            maxFontSizeMultiplier={1.3}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.header,
    paddingHorizontal: size.screenPadding,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[2],
  },
  back: { marginRight: spacing[1] },
  titles: { flex: 1 },
  subtitle: { marginTop: -spacing[1] },
});
