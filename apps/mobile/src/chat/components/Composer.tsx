import {
  createThemedStyles,
  FieldError,
  IconButton,
  MAX_FONT_SCALE,
  useTheme,
} from '@xomnho/design';
import Send from 'lucide-react-native/icons/send';
import { useState, type ComponentRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { constraints } from '../../api';
import { formatNumber } from '../../format';
import type { ComposerButtonProps } from '../../records';
import { useSession, useUserValue } from '../../session';
import { draftValue } from '../draft';
import { listExtensionValues } from '../registry';

const MAX_LENGTH = constraints.SendMessageRequest.text.maxLength;
const FIELD_HEIGHT = 52;
const MAX_INPUT_HEIGHT = 150;
// The window width, at a fontScale of 1, below which the full placeholder would wrap.
const MIN_FULL_PLACEHOLDER_WIDTH = 360;

const fieldButtons = listExtensionValues('ComposerFieldButton');
const [EmptyComposerButton] = listExtensionValues('EmptyComposerButton');

interface ComposerProps extends ComposerButtonProps {
  inputRef: Ref<ComponentRef<typeof TextInput>>;
}

/** The only subscriber to the draft, so typing renders no message row. */
export function Composer({ inputRef, ...actions }: ComposerProps) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { fontScale, width } = useWindowDimensions();
  const { values } = useSession();
  const styles = useStyles();
  const [draft, setDraft] = useUserValue(draftValue);
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = [...draft.normalize('NFC').trim()].length;
  const isTooLong = characterCount > MAX_LENGTH;
  const isNarrow = width / fontScale < MIN_FULL_PLACEHOLDER_WIDTH;

  function submitDraft(): void {
    // Read from the store, which a second press before the next render finds empty.
    const text = values.get(draftValue).trim();
    if (text === '') return;
    setDraft('');
    void actions.sendMessage(text);
  }

  return (
    <View style={styles.composer}>
      {isTooLong && <FieldError message={t('chat.tooLong', { limit: formatNumber(MAX_LENGTH) })} />}
      <View style={styles.row}>
        <View style={[styles.field, isFocused && styles.focusedField]}>
          {/* No maxLength and no change to the text: either would interrupt Telex composition. */}
          <TextInput
            ref={inputRef}
            multiline
            aria-label={t('chat.composerLabel')}
            autoCapitalize="none"
            cursorColor={colors.focus}
            keyboardAppearance={colorScheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholder={t(isNarrow ? 'chat.shortComposerPlaceholder' : 'chat.composerPlaceholder')}
            placeholderTextColor={colors.textSubtle}
            selectionColor={colors.accentEdge}
            style={styles.input}
            testID="composer-input"
            value={draft}
            onBlur={() => setIsFocused(false)}
            onChangeText={setDraft}
            onFocus={() => setIsFocused(true)}
          />
          <View style={styles.fieldButtons}>
            {fieldButtons.map((FieldButton, index) => (
              <FieldButton key={index} {...actions} />
            ))}
          </View>
        </View>
        {characterCount === 0 && EmptyComposerButton ? (
          <EmptyComposerButton {...actions} />
        ) : (
          <IconButton
            variant="primary"
            icon={Send}
            size={FIELD_HEIGHT}
            label={t('chat.send')}
            disabled={characterCount === 0 || isTooLong}
            testID="composer-send"
            onPress={submitDraft}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, size, spacing, typography }) => ({
  composer: {
    gap: spacing[1],
    paddingBottom: spacing[2],
    paddingHorizontal: size.screenPadding,
    paddingTop: spacing[1],
  },
  field: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: FIELD_HEIGHT / 2,
    borderWidth: 1,
    boxShadow: shadows.sm.boxShadow,
    flex: 1,
    flexDirection: 'row',
    minHeight: FIELD_HEIGHT,
  },
  fieldButtons: { alignSelf: 'flex-end', flexDirection: 'row', minWidth: spacing[4], padding: 3 },
  focusedField: { borderColor: colors.focus },
  input: {
    ...typography.body,
    color: colors.text,
    flex: 1,
    maxHeight: MAX_INPUT_HEIGHT,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingBottom: spacing[3],
    paddingLeft: 18,
    paddingTop: spacing[3],
  },
  row: { alignItems: 'flex-end', flexDirection: 'row', gap: spacing[2] },
}));
