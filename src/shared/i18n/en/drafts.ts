export const drafts = {
  restored: 'Draft restored. Continue where you left off.',
  keep: 'Keep as a draft',
  keepHint: 'Finish it later from Today or the lead',
  keepDuringImportHint: 'Without the photos and videos still being added',
  discard: 'Discard draft',
  discardHint: 'Deletes what you typed and captured',
  lead: 'Lead',
  leadMissing: 'This lead was deleted or merged. Your work is safe: choose the lead it belongs to.',
  leadRequired: 'Choose a lead at the top of the form.',
};
