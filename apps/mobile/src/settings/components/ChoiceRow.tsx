import {
  CheckIndicator,
  Divider,
  IconTile,
  ListRow,
  PressableScale,
  Sheet,
  type IconComponent,
  type ToneName,
} from '@xomnho/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface ChoiceRowProps<Value extends string> {
  icon: IconComponent;
  labels: Record<Value, string>;
  optionIcons?: Record<Value, IconComponent>;
  title: string;
  tone: ToneName;
  value: Value;
  onChange: (value: Value) => void;
}

/** A setting with a few values, chosen in a sheet. */
export function ChoiceRow<Value extends string>(props: ChoiceRowProps<Value>) {
  const { icon, labels, optionIcons, title, tone, value, onChange } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(option: Value): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <ListRow
        chevron
        dense
        leading={<IconTile icon={icon} size={32} tone={tone} />}
        title={title}
        trailing={labels[value]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        closeLabel={t('common.close')}
        title={title}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <View role="radiogroup" aria-label={title}>
          {(Object.keys(labels) as Value[]).map((option, index) => (
            <PressableScale
              key={option}
              role="radio"
              aria-checked={option === value}
              onPress={() => selectValue(option)}
            >
              {index > 0 && <Divider />}
              <ListRow
                leading={optionIcons && <IconTile icon={optionIcons[option]} tone={tone} />}
                title={labels[option]}
                trailing={<CheckIndicator checked={option === value} />}
              />
            </PressableScale>
          ))}
        </View>
      </Sheet>
    </>
  );
}
