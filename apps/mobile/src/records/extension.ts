import type { QueryKey } from '@tanstack/react-query';
import type { AssistantKey, IconComponent } from '@xomnho/design';
import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';

import type { LocalDate } from '../format';
import type { Session } from '../session';
import type { OutboxItem } from '../storage';
import type {
  AttachmentOfType,
  AttachmentType,
  Message,
  OutgoingMessage,
  RecordKind,
  RecordPayload,
} from './types';
import type { RecordCard } from './useRecordCard';

export interface RecordCardProps<Kind extends RecordKind> {
  card: RecordCard<Kind>;
}

export interface RecordCardDefinition<Kind extends RecordKind> {
  /** The editable card, built on `ConfirmCardFrame`. */
  ProposedCard: ComponentType<RecordCardProps<Kind>>;
  /** Built on `SavedCardFrame`. */
  SavedCard: ComponentType<RecordCardProps<Kind>>;
  /** One line of the cancelled card. */
  summarizeRecord: (payload: RecordPayload<Kind>, t: TFunction) => string;
  /** Invalidated after a save or an undo. */
  queryKeys: QueryKey[];
}

export interface AttachmentProps<Type extends AttachmentType> {
  attachment: AttachmentOfType<Type>;
  message: Message;
}

export interface AttachmentDefinition<Type extends AttachmentType> {
  Component: ComponentType<AttachmentProps<Type>>;
  /** `bubble`, the default, is inside an assistant's bubble; `row` is below it, at full width. */
  placement?: 'bubble' | 'row';
}

/** A sentence that the empty chat offers. */
export interface Suggestion {
  getText: (t: TFunction) => string;
  /** Limits the suggestion to users who have this assistant on. */
  assistantKey?: AssistantKey;
  /** Shown when there is no `assistantKey`. */
  icon?: IconComponent;
}

export interface ComposerButtonProps {
  /** Adds text to the composer, for the user to review. */
  appendToDraft: (text: string) => void;
  sendMessage: (text: string) => Promise<void>;
}

export interface DeviceSkills {
  /** Resolves with true if it has answered the message and queued the exchange for upload. */
  answerMessage: (message: OutgoingMessage, session: Session) => Promise<boolean>;
  /** The exchange that `item` uploads, oldest first; empty for an item of another operation. */
  listUnsentMessages: (item: OutboxItem) => Message[];
}

/** What a feature adds to the chat. `src/chat/extensions.ts` lists the extensions. */
export interface ChatExtension {
  recordCards?: { [Kind in RecordKind]?: RecordCardDefinition<Kind> };
  attachments?: { [Type in AttachmentType]?: AttachmentDefinition<Type> };
  suggestions?: Suggestion[];
  /** Consulted before a message goes to the server. */
  deviceSkills?: DeviceSkills;
  /** Shown at the end of the composer's field. */
  ComposerFieldButton?: ComponentType<ComposerButtonProps>;
  /** Replaces the send button while the composer is empty. */
  EmptyComposerButton?: ComponentType<ComposerButtonProps>;
  /** Shown below the newest message, for input that the server does not have yet. */
  PendingMessages?: ComponentType;
  /** Follows the date in the header. */
  getHeaderDetail?: (today: LocalDate, t: TFunction) => string;
}
