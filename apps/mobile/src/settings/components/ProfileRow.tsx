import { InitialAvatar, ListRow, Text, TextField, useIsLargeText } from '@xomnho/design';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { constraints } from '../../api';
import { FormSheet } from '../../forms';
import { useUpdateUser, useUser } from '../../session';

interface ProfileRowProps {
  trailing?: ReactNode;
}

export function ProfileRow({ trailing }: ProfileRowProps) {
  const { t } = useTranslation();
  const { displayName, email } = useUser();
  const [isEditing, setIsEditing] = useState(false);
  const isLargeText = useIsLargeText();
  return (
    <>
      <ListRow
        leading={<InitialAvatar name={displayName || email} size={48} />}
        testID="profile-row"
        title={displayName || t('settings.noDisplayName')}
        trailing={!isLargeText && trailing}
        onPress={() => setIsEditing(true)}
      >
        {/* An address has no spaces, so ListRow's two-line subtitle would break it mid-word. */}
        <Text variant="caption" color="textSubtle" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {email}
        </Text>
        {isLargeText && <View style={styles.trailing}>{trailing}</View>}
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
