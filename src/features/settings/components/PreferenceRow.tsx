import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, ListItem, type IconName } from '../../../shared/ui';

interface PreferenceRowProps<Value> {
  label: string;
  icon: IconName;
  options: { value: Value; label: string; icon: IconName }[];
  value: Value;
  onChange(value: Value): void;
}

export function PreferenceRow<Value extends string>({
  label,
  icon,
  options,
  value,
  onChange,
}: PreferenceRowProps<Value>): ReactNode {
  const { t } = useTranslation('settings');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListItem
        icon={icon}
        title={label}
        subtitle={selectedOption?.label}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={label}
        onClose={() => setIsSheetVisible(false)}
        actions={options.map((option) => ({
          label: option.label,
          icon: option.icon,
          badge: option === selectedOption ? t('selected') : undefined,
          onPress: () => onChange(option.value),
        }))}
      />
    </>
  );
}
