import { InitialAvatar, ListRow, Text, TextField } from '@xomnho/design';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { constraints } from '../../api';
import { FormSheet } from '../../forms';
import { useUpdateUser, useUser } from '../../session';

// A wider element, as with large text, would truncate the name beside it.
const MAX_INLINE_WIDTH = 110;

interface ProfileRowProps {
  trailing?: ReactNode;
}

export function ProfileRow({ trailing }: ProfileRowProps) {
  const { t } = useTranslation();
  const { displayName, email } = useUser();
  const [isEditing, setIsEditing] = useState(false);
  const [isInline, setIsInline] = useState(true);
  const measuredTrailing = (
    <View
      style={styles.trailing}
      onLayout={({ nativeEvent }) => setIsInline(nativeEvent.layout.width <= MAX_INLINE_WIDTH)}
    >
      {trailing}
    </View>
  );
  return (
    <>
      <ListRow
        leading={<InitialAvatar name={displayName || email} size={48} />}
        testID="profile-row"
        title={displayName || t('settings.noDisplayName')}
        trailing={isInline && measuredTrailing}
        onPress={() => setIsEditing(true)}
      >
        {/* An address has no spaces, so ListRow's two-line subtitle would break it mid-word. */}
        <Text variant="caption" color="textSubtle" numberOfLines={1}>
          {email}
        </Text>
        {!isInline && measuredTrailing}
      </ListRow>
      {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

function DisplayNameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const form = useForm({ defaultValues: { displayName: useUser().displayName } });
  const { field, fieldState } = useController({ control: form.control, name: 'displayName' });
  return (
    <FormSheet
      form={form}
      title={t('settings.editDisplayName')}
      onClose={onClose}
      onSubmit={values => updateUser.mutateAsync(values)}
    >
      <TextField
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        error={fieldState.error?.message}
        label={t('settings.displayName')}
        maxLength={constraints.User.displayName.maxLength}
        value={field.value}
        onChangeText={field.onChange}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ trailing: { alignSelf: 'flex-start' } });
