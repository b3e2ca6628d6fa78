import {
  AmountText,
  createThemedStyles,
  Icon,
  PressableScale,
  useTheme,
  type ToneName,
} from '@xomnho/design';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { formatCurrency } from '../../format';

interface EditableAmountProps {
  amount: number;
  tone: ToneName;
  onPress: () => void;
}

export function EditableAmount({ amount, onPress, tone }: EditableAmountProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const text = formatCurrency(amount);
  return (
    <PressableScale
      role="button"
      aria-label={t('records.transaction.editAmount', { amount: text })}
      style={styles.amount}
      testID="card-amount"
      onPress={onPress}
    >
      <View style={styles.amountText}>
        <AmountText variant="amountLarge" maxWidth={260}>
          {text}
        </AmountText>
        <View style={styles.underline}>
          <Svg width="100%" height={2}>
            <Line
              x1={1}
              x2="100%"
              y1={1}
              y2={1}
              stroke={tones[tone].fill}
              strokeDasharray="5 5"
              strokeLinecap="round"
              strokeWidth={2}
            />
          </Svg>
        </View>
      </View>
      <Icon icon={Pencil} size={20} tone={tone} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  amount: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: spacing[3],
    marginBottom: 6,
    marginTop: -spacing[2],
    maxWidth: '100%',
  },
  amountText: { flexShrink: 1 },
  underline: { bottom: 0, height: 2, left: 0, position: 'absolute', right: 0 },
}));
