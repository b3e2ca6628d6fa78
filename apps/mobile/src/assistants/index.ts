export * from './components/AssistantGrid';
export * from './components/AssistantTile';
export * from './selection';
export * from './useSetAssistants';
export * from './useOpenAssistantScreen';
