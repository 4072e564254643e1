import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Notice, PickerField, SheetRows } from '../../../shared/ui';
import { selectLeadsById, useAppSelector } from '../../../store';
import { useLeadSearch } from '../hooks/useLeadSearch';
import { LeadRow } from './LeadRow';
import { LeadSearchField } from './LeadSearchField';

// The rows of a sheet are not virtualized.
const MAX_OPTION_COUNT = 20;

interface LeadPickerFieldProps {
  label: string;
  value: string | null;
  onChange(leadId: string | null): void;
}

export function LeadPickerField({ label, value, onChange }: LeadPickerFieldProps): ReactNode {
  const { t } = useTranslation('leads');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const lead = useAppSelector((state) => (value ? selectLeadsById(state).get(value) : undefined));

  const chooseLead = (leadId: string | null): void => {
    setIsSheetVisible(false);
    onChange(leadId);
  };

  return (
    <>
      <PickerField
        label={label}
        icon="briefcase"
        valueText={lead?.companyName ?? null}
        placeholder={t(value ? 'picker.deletedLead' : 'picker.placeholder')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('picker.title')}
        onClose={() => setIsSheetVisible(false)}
        footer={
          !!value && <Button variant="outline" label={t('picker.clear')} onPress={() => chooseLead(null)} />
        }
      >
        <LeadOptions onSelect={chooseLead} />
      </BottomSheet>
    </>
  );
}

function LeadOptions({ onSelect }: { onSelect(leadId: string): void }): ReactNode {
  const { t } = useTranslation('leads');
  const [query, setQuery] = useState('');
  const { leads, isQueryTooShort } = useLeadSearch(query);

  return (
    <>
      <LeadSearchField query={query} isQueryTooShort={isQueryTooShort} onChange={setQuery} />
      {leads.length === 0 && (
        <Notice
          tone="neutral"
          message={t(isQueryTooShort ? 'search.noLeads.title' : 'search.noMatches.title')}
        />
      )}
      <SheetRows>
        {leads.slice(0, MAX_OPTION_COUNT).map((lead) => (
          <LeadRow key={lead.id} lead={lead} onPress={() => onSelect(lead.id)} />
        ))}
      </SheetRows>
      {leads.length > MAX_OPTION_COUNT && <Notice tone="neutral" message={t('picker.moreMatches')} />}
    </>
  );
}
