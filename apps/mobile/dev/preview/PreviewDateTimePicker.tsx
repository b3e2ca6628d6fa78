import { useTheme } from '@xomnho/design';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';

import type { DateTimePickerProps } from '../../src/native';
import { DateTimeSheet } from '../../src/native/DateTimeSheet';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function PreviewDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, value, onCancel, onConfirm } = props;
  const { colors, colorScheme, radius, spacing, typography } = useTheme();
  const [text, setText] = useState(format(value, INPUT_PATTERNS[mode]));
  return (
    <DateTimeSheet
      title={title}
      onCancel={onCancel}
      onConfirm={() => onConfirm(text ? parse(text, INPUT_PATTERNS[mode], value) : value)}
    >
      <input
        aria-label={title}
        data-testid="date-time-input"
        type={mode}
        value={text}
        onChange={event => setText(event.target.value)}
        style={{
          background: colors.surface,
          border: `2px solid ${colors.focus}`,
          borderRadius: radius.md,
          color: colors.text,
          colorScheme,
          fontFamily: typography.title.fontFamily,
          fontSize: typography.title.fontSize,
          padding: spacing[3],
        }}
      />
    </DateTimeSheet>
  );
}
