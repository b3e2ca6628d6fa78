import { useNavigation } from '@react-navigation/native';
import { Chip, IconButton, Screen, ScreenHeader, Skeleton } from '@xomnho/design';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type ScrollView } from 'react-native';

import { LoadErrorState, OfflineBanner } from '../feedback';
import { useIsOnline } from '../session';
import { LessonDeck, LevelSheet, useLesson, WordHistory } from '../vocabulary';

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
  const LevelButton = useWindowDimensions().fontScale > 1.2 ? IconButton : Chip;

  const header = (
    <ScreenHeader
      title={t('vocabulary.title')}
      back={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      actions={
        lesson && (
          <LevelButton
            icon={SlidersHorizontal}
            label={t(`vocabulary.level.${lesson.summary.level}.name`)}
            onPress={openLevelSheet}
          />
        )
      }
    />
  );

  return (
    <Screen scroll scrollRef={scrollRef} tone="english" header={header} testID="vocabulary-screen">
      {!lesson && query.isError && <LoadErrorState assistantKey="english" query={query} />}
      {!lesson && !query.isError && <Skeleton height={320} />}
      {lesson && (
        <>
          {!isOnline && <OfflineBanner message={t('vocabulary.offline')} />}
          <LessonDeck lesson={lesson} onAnswered={scrollToTop} onChooseLevel={openLevelSheet} />
          <WordHistory knownCount={lesson.summary.knownCount} />
          {isChoosingLevel && (
            <LevelSheet level={lesson.summary.level} onClose={() => setIsChoosingLevel(false)} />
          )}
        </>
      )}
    </Screen>
  );
}
