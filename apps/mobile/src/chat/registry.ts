import type {
  AttachmentDefinition,
  AttachmentType,
  ChatExtension,
  RecordCardDefinition,
  RecordKind,
} from '../records';
import { extensions } from './extensions';

/** The value of `field` in each extension that has one, in the order of `extensions`. */
export function listExtensionValues<Field extends keyof ChatExtension>(
  field: Field
): NonNullable<ChatExtension[Field]>[] {
  return extensions.map(extension => extension[field]).filter(value => value !== undefined);
}

/** Undefined for a kind that a newer server sends to this version of the app. */
export function findRecordCard<Kind extends RecordKind>(
  kind: Kind
): RecordCardDefinition<Kind> | undefined {
  return listExtensionValues('recordCards').find(cards => kind in cards)?.[kind];
}

/** Undefined for a type that a newer server sends to this version of the app. */
export function findAttachment<Type extends AttachmentType>(
  type: Type
): AttachmentDefinition<Type> | undefined {
  return listExtensionValues('attachments').find(attachments => type in attachments)?.[type];
}
