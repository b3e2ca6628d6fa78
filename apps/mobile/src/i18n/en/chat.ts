import type { chat as vi } from '../vi/chat';

export const chat: typeof vi = {
  changeAssistants: 'Change assistants. Now on: {{names}}',
  welcomeTitle: 'Hello, neighbour!',
  welcomeMessage: 'Say or type one sentence.',
  suggestionsIntro: 'Try one of these:',
  offlineHint: 'Arithmetic, lunar dates and the journal still work.',
  composerLabel: 'Message',
  composerPlaceholder: 'Say it in a sentence…',
  send: 'Send',
  tooLong: 'A message can have up to {{limit}} characters. Please shorten it.',
  uploadFailed: 'Couldn’t add “{{text}}” to your chat history.',
  editAgain: 'Edit',
  typing: '{{name}} is replying',
  jumpToLatest: 'Jump to the latest message',
  loadOlder: 'Couldn’t load older messages. Try again',
  unsupportedContent: 'Update the app to see this.',
  activateAssistant: 'Switch on {{name}}',
  askAssistant: 'Ask {{name}}',
  deactivateAssistant: 'Switch off {{name}}',
  replaceTitle: 'Who makes room for {{name}}?',
  replaceMessage: '{{limit}} assistants can be on at once. One that is off keeps all its data.',
};
