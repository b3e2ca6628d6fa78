import { createTiming, motion, useAnimatedValue, useReducedMotion } from '@xomnho/design';
import { useEffect, useRef, useState } from 'react';

import { getLocale, type Locale } from '../i18n';
import { useServices, type SpeechError, type SpeechLocale } from '../native';
import { startDictation, type Dictation } from './dictation';

const SPEECH_LOCALES: Record<Locale, SpeechLocale> = { en: 'en-US', vi: 'vi-VN' };

interface DictationState {
  isOpen: boolean;
  transcript: string;
  error: SpeechError | null;
}

interface DictationOptions {
  onComplete: (text: string) => void;
  /** Receives what was heard before an error. */
  onInterrupted: (text: string) => void;
}

export function useDictation({ onComplete, onInterrupted }: DictationOptions) {
  const { speechRecognizer } = useServices();
  const isReducedMotion = useReducedMotion();
  const volume = useAnimatedValue(0);
  const dictationRef = useRef<Dictation>(null);
  const [state, setState] = useState<DictationState>({
    isOpen: false,
    transcript: '',
    error: null,
  });

  useEffect(() => () => dictationRef.current?.cancel(), []);

  function close(): void {
    dictationRef.current?.cancel();
    setState(current => ({ ...current, isOpen: false }));
  }

  function start(): void {
    dictationRef.current?.cancel();
    setState({ isOpen: true, transcript: '', error: null });
    dictationRef.current = startDictation(speechRecognizer, SPEECH_LOCALES[getLocale()], {
      onTranscript: transcript => setState(current => ({ ...current, transcript })),
      onVolume(level) {
        if (!isReducedMotion) createTiming(volume, level, motion.duration.fast).start();
      },
      onComplete(text) {
        close();
        onComplete(text);
      },
      onError(error, text) {
        setState(current => ({ ...current, error, isOpen: text === '' }));
        if (text !== '') onInterrupted(text);
      },
    });
  }

  return { ...state, volume, start, close, finish: () => dictationRef.current?.finish() };
}
