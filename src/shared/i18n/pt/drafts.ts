import type { drafts as english } from '../en/drafts';

export const drafts: typeof english = {
  restored: 'Rascunho recuperado. Continue de onde parou.',
  keep: 'Guardar como rascunho',
  keepHint: 'Conclua depois, em Hoje ou no lead',
  keepDuringImportHint: 'Sem as fotos e os vídeos que ainda estão carregando',
  discard: 'Descartar rascunho',
  discardHint: 'Apaga o que você digitou e capturou',
  lead: 'Lead',
  leadMissing:
    'Este lead foi excluído ou unido a outro. Seu trabalho está guardado: escolha a qual lead ele pertence.',
  leadRequired: 'Escolha um lead no início do formulário.',
};
