import { useNavigation } from '@react-navigation/native';
import { EmptyState, Text } from '@xomnho/design';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Trans, useTranslation } from 'react-i18next';

interface ChatInvitationProps {
  title: string;
  /** The sentence that the button puts in the composer. */
  draft: string;
  onAdd: () => void;
}

/** The empty state of a segment. */
export function ChatInvitation({ title, draft, onAdd }: ChatInvitationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      assistantKey="money"
      title={title}
      message={
        <Trans
          i18nKey="money.emptyMessage"
          values={{ example: draft }}
          components={{ strong: <Text variant="bodyStrong" /> }}
        />
      }
      action={{
        icon: MessageCircle,
        label: t('money.openChat'),
        onPress: () => navigation.navigate('tabs', { screen: 'chat', params: { draft } }),
      }}
      link={{ label: t('money.addManually'), onPress: onAdd }}
    />
  );
}
