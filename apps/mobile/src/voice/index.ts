import type { ChatExtension } from '../records';
import { VoiceButton } from './components/VoiceButton';

export const voiceChatExtension: ChatExtension = { EmptyComposerButton: VoiceButton };
