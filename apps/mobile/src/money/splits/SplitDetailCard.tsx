import {
  AmountText,
  Card,
  Checkbox,
  createThemedStyles,
  Divider,
  IconButton,
  InitialAvatar,
  ProgressBar,
  ScallopEdge,
  Text,
  useToast,
} from '@xomnho/design';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';

import type { Schemas } from '../../api';
import { formatCurrency } from '../../format';
import { useSession } from '../../session';
import { AmountRow } from '../components/AmountRow';
import { useRowMutation } from '../useRowMutation';
import {
  buildSplitSummary,
  countPaidMembers,
  describeGroup,
  describeMember,
  describeProgress,
} from './describeSplit';
import { setMemberPaid, type Split } from './queries';

interface MemberRowProps {
  split: Split;
  member: Schemas['SplitMember'];
  memberIndex: number;
}

function MemberRow({ split, member, memberIndex }: MemberRowProps) {
  const { t } = useTranslation();
  const session = useSession();
  const payment = useRowMutation((paid: boolean) =>
    setMemberPaid(session, split.id, { memberIndex, paid })
  );
  return (
    <AmountRow
      testID="split-member"
      leading={<InitialAvatar name={member.name} />}
      title={member.name}
      subtitle={describeMember(split, memberIndex, t)}
      subtitleTone={member.paid ? 'accent' : undefined}
      amount={member.share}
      trailingControl={
        <Checkbox
          label={t('splits.memberPaid', { name: member.name })}
          checked={payment.isPending ? payment.variables : member.paid}
          disabled={payment.isPending || memberIndex === split.payerIndex}
          onChange={payment.mutate}
        />
      }
    />
  );
}

interface SplitDetailCardProps {
  split: Split;
  onEdit: (split: Split) => void;
}

export function SplitDetailCard({ split, onEdit }: SplitDetailCardProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const styles = useStyles();
  const progress = describeProgress(split, t);
  const shareSummary = () =>
    Share.share({ message: buildSplitSummary(split, t) }).catch(() =>
      showToast({ title: t('splits.shareFailed') })
    );

  return (
    <Card variant="flush" shadow="md" testID="split-card">
      <View style={styles.header}>
        <View style={styles.row}>
          <View style={styles.fill}>
            <Text role="heading" variant="bodyStrong" tone="money" numberOfLines={2}>
              {split.title}
            </Text>
            <Text variant="caption" color="textMuted">
              {describeGroup(split, t)}
            </Text>
          </View>
          <IconButton icon={Share2} label={t('splits.share')} onPress={() => void shareSummary()} />
          <IconButton icon={Pencil} label={t('splits.edit')} onPress={() => onEdit(split)} />
        </View>
        <AmountText variant="display" maxWidth={280}>
          {formatCurrency(split.total)}
        </AmountText>
        <View style={styles.row}>
          <ProgressBar
            label={progress}
            value={countPaidMembers(split)}
            maximum={split.members.length}
            tone="money"
            trackColor="surface"
            style={styles.fill}
          />
          <Text variant="caption" color="textMuted">
            {progress}
          </Text>
        </View>
      </View>
      <ScallopEdge tone="money" />
      <View style={styles.members}>
        {split.members.map((member, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <MemberRow split={split} member={member} memberIndex={index} />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing, tones }) => ({
  header: {
    paddingHorizontal: spacing[4],
    paddingTop: spacing[3],
    paddingBottom: spacing[1],
    backgroundColor: tones.money.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[2] },
  fill: { flex: 1 },
  members: { paddingHorizontal: spacing[4], paddingBottom: spacing[1] },
}));
