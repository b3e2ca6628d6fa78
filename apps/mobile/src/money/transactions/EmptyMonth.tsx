import { useTranslation } from 'react-i18next';

import { ChatInvitation } from '../components/ChatInvitation';

interface EmptyMonthProps {
  isCurrentMonth: boolean;
  onAdd: () => void;
}

export function EmptyMonth({ isCurrentMonth, onAdd }: EmptyMonthProps) {
  const { t } = useTranslation();
  const title = t(isCurrentMonth ? 'money.emptyTitle' : 'money.emptyOtherMonthTitle');
  return <ChatInvitation title={title} draft={t('money.exampleMessage')} onAdd={onAdd} />;
}
