import { useNavigation } from '@react-navigation/native';
import { Chip, IconButton, Screen, ScreenHeader, useIsLargeText } from '@xomnho/design';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { LoadErrorState, OfflineBanner } from '../feedback';
import { useIsOnline } from '../session';
import { LessonDeck, LessonSkeleton, LevelSheet, useLesson, WordHistory } from '../vocabulary';

export function VocabularyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useLesson();
  const [isChoosingLevel, setIsChoosingLevel] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const lesson = query.data;
  const openLevelSheet = () => setIsChoosingLevel(true);
  // A card can be taller than the screen, with the next word above its buttons.
  const scrollToTop = () => scrollRef.current?.scrollTo({ y: 0 });
  // With large text, the level's name leaves no room for the title.
  const LevelButton = useIsLargeText() ? IconButton : Chip;
  const levelName = lesson && t(`vocabulary.level.${lesson.summary.level}.name`);

  const header = (
    <ScreenHeader
      title={t('vocabulary.title')}
      back={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      actions={
        levelName && (
          <LevelButton
            icon={SlidersHorizontal}
            label={levelName}
            aria-label={t('vocabulary.level.change', { level: levelName })}
            onPress={openLevelSheet}
          />
        )
      }
    />
  );

  return (
    <Screen scroll scrollRef={scrollRef} tone="english" header={header} testID="vocabulary-screen">
      {!lesson && query.isError && <LoadErrorState assistantKey="english" query={query} />}
      {!lesson && !query.isError && <LessonSkeleton />}
      {lesson && (
        <>
          {!isOnline && <OfflineBanner message={t('vocabulary.offline')} />}
          <LessonDeck lesson={lesson} onAnswered={scrollToTop} onChooseLevel={openLevelSheet} />
          <WordHistory knownCount={lesson.summary.knownCount} />
          <LevelSheet
            currentLevel={lesson.summary.level}
            visible={isChoosingLevel}
            onClose={() => setIsChoosingLevel(false)}
          />
        </>
      )}
    </Screen>
  );
}
