import { Card, spacing } from '@xomnho/design';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface InfoCardProps {
  testID: string;
  children: ReactNode;
}

/** A card that starts with a `CardHeader` and ends with a row that has its own padding. */
export function InfoCard(props: InfoCardProps) {
  return <Card {...props} style={styles.card} />;
}

const styles = StyleSheet.create({ card: { paddingTop: spacing[3], paddingBottom: 2 } });
