export * from './components/AssistantGrid';
export * from './selection';
export * from './useSetAssistants';
export * from './useOpenAssistantScreen';
