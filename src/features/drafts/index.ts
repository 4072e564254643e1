export { DraftExitSheet } from './components/DraftExitSheet';
export { DraftLinks } from './components/DraftLinks';
export { ReplacementLeadCard } from './components/ReplacementLeadCard';
export { useDraftAutosave } from './hooks/useDraftAutosave';
export { useDraftExit } from './hooks/useDraftExit';
export { useDraftLead } from './hooks/useDraftLead';
export { useUnfinishedDrafts } from './hooks/useUnfinishedDrafts';
export {
  buildDraftIdentity,
  DRAFT_IDENTITY_SHAPE,
  removeDraft,
  selectUnfinishedDrafts,
  type DraftType,
  type FormDraft,
} from './model/formDrafts';
