import type { chat as vi } from '../vi/chat';

export const chat: typeof vi = {
  changeAssistants: 'Change assistants. Now on: {{names}}',
  welcomeTitle: 'Hello, neighbour!',
  welcomeMessage: 'One sentence is all it takes.',
  suggestionsIntro: 'Try one of these:',
  offlineHint: 'Keep writing. Messages go out once you’re back online.',
  composerLabel: 'Message',
  composerPlaceholder: 'Say it in a sentence…',
  send: 'Send',
  tooLong: 'A message can have up to {{limit}} characters. Please shorten it.',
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
