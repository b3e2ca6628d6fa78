export { answerAttachments } from './attachments';
