import { useNavigation } from '@react-navigation/native';
import { EmptyState, Text } from '@xomnho/design';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Trans, useTranslation } from 'react-i18next';

interface EmptyMonthProps {
  isCurrentMonth: boolean;
  onAdd: () => void;
}

export function EmptyMonth({ isCurrentMonth, onAdd }: EmptyMonthProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = t('money.exampleMessage');
  return (
    <EmptyState
      assistantKey="money"
      title={t(isCurrentMonth ? 'money.emptyTitle' : 'money.emptyOtherMonthTitle')}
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
