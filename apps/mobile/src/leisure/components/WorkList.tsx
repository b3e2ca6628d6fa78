import {
  Card,
  PressableScale,
  radius,
  Skeleton,
  spacing,
  Text,
  useIsLargeText,
} from '@xomnho/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Work } from '../queries';
import { Poster, POSTER_SIZES, type PosterSize } from './Poster';
import { WorkFacts } from './WorkFacts';
import { WorkSheet } from './WorkSheet';

interface WorkListProps {
  isSuggestion: boolean;
  size?: PosterSize;
  works: Work[];
}

export function WorkList({ isSuggestion, size = 'regular', works }: WorkListProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [selection, setSelection] = useState<{ work: Work; posterIndex: number }>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const maxLineCount = isLargeText ? 3 : 2;

  function selectWork(work: Work, posterIndex: number) {
    setSelection({ work, posterIndex });
    setIsSheetVisible(true);
  }

  return (
    <>
      <Card variant="list" style={styles.card}>
        {works.map((work, index) => (
          <PressableScale
            key={work.id}
            style={[styles.row, isLargeText && styles.topAlignedRow]}
            onPress={() => selectWork(work, index)}
          >
            <Poster index={index} size={isLargeText ? 'compact' : size} />
            <View style={styles.body}>
              <Text variant="bodyStrong" numberOfLines={maxLineCount}>
                {work.title}
              </Text>
              <WorkFacts isSuggestion={isSuggestion} work={work} />
              <Text variant="footnote" color="textMuted" numberOfLines={maxLineCount}>
                {work.synopsis || t('leisure.noSynopsis')}
              </Text>
            </View>
          </PressableScale>
        ))}
      </Card>
      {selection && (
        <WorkSheet
          {...selection}
          isSuggestion={isSuggestion}
          visible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

export function WorkListSkeleton({ size = 'regular' }: Pick<WorkListProps, 'size'>) {
  const { t } = useTranslation();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      variant="list"
      style={styles.card}
    >
      {[0, 1, 2].map(index => (
        <View key={index} style={styles.row}>
          <Skeleton radius={radius.sm} {...POSTER_SIZES[size]} />
          <View style={[styles.body, styles.skeletonLines]}>
            <Skeleton height={16} width="60%" />
            <Skeleton height={14} width="35%" />
            <Skeleton height={14} width="90%" />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  card: { paddingLeft: spacing[3] },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing[3], paddingVertical: 10 },
  skeletonLines: { gap: spacing[2] },
  topAlignedRow: { alignItems: 'flex-start' },
});
