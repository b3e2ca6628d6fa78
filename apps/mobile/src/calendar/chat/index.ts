import Moon from 'lucide-react-native/icons/moon';

import type { ChatExtension } from '../../records';
import { ANNIVERSARIES_QUERY_KEY } from '../anniversaries/writes';
import { convertToLunar, formatLunarDay } from '../lunar';
import { CalendarAnswer } from './CalendarAnswer';
import { ProposedAnniversaryCard } from './ProposedAnniversaryCard';
import { SavedAnniversaryCard } from './SavedAnniversaryCard';

export const calendarChatExtension: ChatExtension = {
  recordCards: {
    anniversary: {
      ProposedCard: ProposedAnniversaryCard,
      SavedCard: SavedAnniversaryCard,
      summarizeRecord: payload => `${payload.name} · ${formatLunarDay(payload)}`,
      queryKeys: [ANNIVERSARIES_QUERY_KEY],
    },
  },
  attachments: { calendarQuestion: { Component: CalendarAnswer } },
  suggestions: [{ icon: Moon, getText: t => t('calendar.suggestion') }],
  getHeaderDetail: (today, t) => {
    const lunarDate = convertToLunar(today);
    if (!lunarDate) return t('calendar.noLunarDate');
    return t('calendar.headerDetail', { ...lunarDate, text: formatLunarDay(lunarDate) });
  },
};
