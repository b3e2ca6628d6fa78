import { useNavigation } from '@react-navigation/native';
import { IconButton, Screen, ScreenHeader } from '@xomnho/design';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api';
import { OfflineBanner } from '../feedback';
import { useToday, type LocalDate } from '../format';
import { MealDiary, MealEditor } from '../nutrition';
import { MealPhotoButton } from '../photos';
import { useIsOnline } from '../session';

export function NutritionScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const [editor, setEditor] = useState<{ meal?: Schemas['Meal'] } | null>(null);
  const date = selectedDate ?? today;
  // null stands for today, so that an open screen shows the new day after midnight.
  const selectDate = (value: LocalDate) => setSelectedDate(value === today ? null : value);
  const addMeal = () => setEditor({});

  const header = (
    <ScreenHeader
      title={t('nutrition.title')}
      back={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      actions={
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('nutrition.form.addTitle')}
          onPress={addMeal}
        />
      }
    />
  );

  return (
    <Screen scroll tone="nutrition" header={header} testID="nutrition-screen">
      {!isOnline && <OfflineBanner message={t('nutrition.diary.offline')} />}
      <MealDiary
        date={date}
        onSelectDate={selectDate}
        onAddMeal={addMeal}
        onEditMeal={meal => setEditor({ meal })}
      />
      <MealPhotoButton />
      {editor && (
        <MealEditor {...editor} date={date} onSaved={selectDate} onClose={() => setEditor(null)} />
      )}
    </Screen>
  );
}
