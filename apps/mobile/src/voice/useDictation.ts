import { createTiming, motion, useAnimatedValue, useReducedMotion } from '@xomnho/design';
import { useEffect, useRef, useState } from 'react';
import type { Animated } from 'react-native';

import { getLocale, type Locale } from '../i18n';
import { useServices, type SpeechError, type SpeechLocale } from '../native';
import { startDictation, type Dictation } from './dictation';

const SPEECH_LOCALES: Record<Locale, SpeechLocale> = { en: 'en-US', vi: 'vi-VN' };

interface DictationState {
  isOpen: boolean;
  transcript: string;
  error: SpeechError | null;
}

export interface DictationControls extends DictationState {
  /** From 0 to 1. */
  volume: Animated.Value;
  openDictation: () => void;
  closeDictation: () => void;
  finishDictation: () => void;
}

interface DictationOptions {
  onComplete: (text: string) => void;
  /** Receives the partial transcript after an error. */
  onInterrupted: (text: string) => void;
}

export function useDictation({ onComplete, onInterrupted }: DictationOptions): DictationControls {
  const { speechRecognizer } = useServices();
  const isReducedMotion = useReducedMotion();
  const volume = useAnimatedValue(0);
  const dictationRef = useRef<Dictation>(null);
  const [state, setState] = useState<DictationState>({
    isOpen: false,
    transcript: '',
    error: null,
  });

  useEffect(() => () => dictationRef.current?.cancelDictation(), []);

  function closeDictation(): void {
    dictationRef.current?.cancelDictation();
    setState(current => ({ ...current, isOpen: false }));
  }

  function openDictation(): void {
    dictationRef.current?.cancelDictation();
    setState({ isOpen: true, transcript: '', error: null });
    dictationRef.current = startDictation(speechRecognizer, SPEECH_LOCALES[getLocale()], {
      onTranscript: transcript => setState(current => ({ ...current, transcript })),
      onVolume(level) {
        if (!isReducedMotion) createTiming(volume, level, motion.duration.fast).start();
      },
      onComplete(text) {
        closeDictation();
        onComplete(text);
      },
      onError(error, text) {
        setState(current => ({ ...current, error, isOpen: text === '' }));
        if (text !== '') onInterrupted(text);
      },
    });
  }

  function finishDictation(): void {
    dictationRef.current?.finishDictation();
  }

  return { ...state, volume, openDictation, closeDictation, finishDictation };
}
