import {
  Button,
  Card,
  Illustration,
  PressableScale,
  radius,
  Sheet,
  Skeleton,
  spacing,
  Text,
} from '@xomnho/design';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import type { Work } from '../queries';
import { WorkFacts } from './WorkFacts';

// Real posters and covers are rarely free to show, so each row gets a drawn one.
const POSTERS = ['poster-0', 'poster-1', 'poster-2'] as const;
const POSTER_SIZES = { compact: { height: 61, width: 44 }, regular: { height: 92, width: 66 } };

interface WorkListProps {
  isSuggestion: boolean;
  size?: keyof typeof POSTER_SIZES;
  works: Work[];
}

export function WorkList({ isSuggestion, size = 'regular', works }: WorkListProps) {
  const { t } = useTranslation();
  const [openWork, setOpenWork] = useState<Work | null>(null);
  return (
    <>
      <Card variant="list" style={styles.card}>
        {works.map((work, index) => (
          <PressableScale
            key={work.id}
            role="button"
            style={styles.row}
            onPress={() => setOpenWork(work)}
          >
            <Illustration
              name={POSTERS[index % POSTERS.length] ?? 'poster-0'}
              style={styles.poster}
              {...POSTER_SIZES[size]}
            />
            <View style={styles.texts}>
              <Text variant="bodyStrong" numberOfLines={2}>
                {work.title}
              </Text>
              <WorkFacts isSuggestion={isSuggestion} work={work} />
              <Text variant="footnote" color="textMuted" numberOfLines={2}>
                {work.synopsis || t('leisure.noSynopsis')}
              </Text>
            </View>
          </PressableScale>
        ))}
      </Card>
      {openWork && (
        <Sheet
          visible
          closeLabel={t('common.close')}
          title={openWork.title}
          onClose={() => setOpenWork(null)}
        >
          <WorkFacts isSuggestion={isSuggestion} work={openWork} />
          <Text selectable>{openWork.synopsis || t('leisure.noSynopsis')}</Text>
          <Text variant="caption" color="textSubtle">
            {t('leisure.source', { names: openWork.sourceName })}
          </Text>
          {openWork.url !== '' && (
            <Button
              icon={ExternalLink}
              label={t('leisure.openSource')}
              variant="secondary"
              onPress={() => void Linking.openURL(openWork.url)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

export function WorkListSkeleton({ size = 'regular' }: Pick<WorkListProps, 'size'>) {
  return (
    <Card variant="list" style={styles.card}>
      {POSTERS.map(name => (
        <View key={name} style={styles.row}>
          <Skeleton radius={radius.sm} {...POSTER_SIZES[size]} />
          <View style={[styles.texts, styles.skeletonLines]}>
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
  card: { paddingLeft: spacing[3] },
  poster: { borderRadius: radius.sm, overflow: 'hidden' },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing[3], paddingVertical: 10 },
  skeletonLines: { gap: spacing[2] },
  texts: { flex: 1 },
});
