export { LeadPickerField } from './components/LeadPickerField';
export { STAGE_ICONS, STAGE_TONES, StageBadge } from './components/StageBadge';
export { StagePicker } from './components/StagePicker';
export { formatDocumentNumber } from './model/documentNumber';
export { canDeleteLead, canEditLeads } from './model/permissions';
export { formatPhoneNumber } from './model/phoneNumber';
export { PRODUCTS } from './model/products';
export { selectLeadsByRecency } from './model/selectors';
export { isClosedStage, STAGES } from './model/stages';
