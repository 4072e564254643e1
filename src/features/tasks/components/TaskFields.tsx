import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../shared/navigation';
import { Button, Card, FormChipGroup, FormSwitchRow, FormTextField } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { LeadPickerField } from '../../leads';
import { PRIORITIES } from '../model/priorities';
import { selectLinkedLead } from '../model/selectors';
import type { TaskFormValues } from '../model/taskForm';
import { ScheduleFields } from './ScheduleFields';

interface TaskFieldsProps {
  control: Control<TaskFormValues>;
  isNewTask: boolean;
}

export function TaskFields({ control, isNewTask }: TaskFieldsProps): ReactNode {
  const { t } = useTranslation('tasks');
  const navigation = useStackNavigation();
  const {
    field: { value: leadId, onChange: setLeadId },
  } = useController({ control, name: 'leadId' });
  const lead = useAppSelector((state) => selectLinkedLead(state, leadId));

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('form.title')}
          placeholder={t('form.titlePlaceholder')}
          autoFocus={isNewTask}
          returnKeyType="done"
        />
        <FormChipGroup
          control={control}
          name="priority"
          label={t('form.priority')}
          options={PRIORITIES.map((value) => ({ value, label: t(`priorities.${value}`) }))}
        />
        {!isNewTask && <FormSwitchRow control={control} name="done" label={t('form.done')} />}
      </Card>
      <ScheduleFields control={control} />
      <Card>
        <LeadPickerField label={t('form.lead')} value={leadId} onChange={setLeadId} />
        {!isNewTask && lead && (
          <Button
            label={t('openLead')}
            variant="tinted"
            trailingIcon="chevron-right"
            isCompact
            onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })}
          />
        )}
      </Card>
    </>
  );
}
