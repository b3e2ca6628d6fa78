import type { Schemas } from '../api';

export type Message = Schemas['Message'];
export type OutgoingMessage = Schemas['SendMessageRequest'];
export type PendingRecord = Schemas['PendingRecord'];
export type RecordKind = PendingRecord['kind'];
export type RecordState = PendingRecord['state'];
export type RecordPayload<Kind extends RecordKind = RecordKind> = {
  [Record in PendingRecord as Record['kind']]: Record['payload'];
}[Kind];

export type Attachment = Schemas['Attachment'];
export type AttachmentType = Attachment['type'];
export type AttachmentOfType<Type extends AttachmentType> = {
  [Member in Attachment as Member['type']]: Member;
}[Type];
