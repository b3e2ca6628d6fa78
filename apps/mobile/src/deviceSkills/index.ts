import Calculator from 'lucide-react-native/icons/calculator';

import { Calculation } from '../arithmetic';
import type { ChatExtension } from '../records';
import type { Feature } from '../session';
import { answerMessage } from './answerMessage';
import { listUnsentMessages, uploadExchangeOperation } from './exchange';
import { FailedUploads } from './FailedUploads';

export const deviceSkillsChatExtension: ChatExtension = {
  attachments: { arithmetic: { Component: Calculation } },
  deviceSkills: { answerMessage, listUnsentMessages },
  PendingMessages: FailedUploads,
  suggestions: [{ getText: t => t('arithmetic.suggestion'), icon: Calculator }],
};
export const deviceSkillsFeature: Feature = { outboxOperations: [uploadExchangeOperation] };
