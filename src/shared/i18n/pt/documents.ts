import type { documents as english } from '../en/documents';

export const documents: typeof english = {
  categories: {
    contract: 'Contrato',
    financials: 'Financeiro',
    registration: 'Cadastro',
    guarantee: 'Garantia',
    minutes: 'Ata',
    other: 'Outros',
  },
  form: {
    title: 'Anexar documento',
    category: 'Categoria',
    documentTitle: 'Título',
    titlePlaceholder: 'O que é este documento',
    submit: 'Anexar',
    fileRequired: 'Adicione o arquivo que você quer anexar.',
    categoryRequired: 'Escolha uma categoria.',
    titleRequired: 'Informe um título.',
    leadMissing: 'Este lead foi excluído e não aceita mais anexos.',
  },
  upload: {
    progress: 'Envio de {{title}}',
    waiting: 'Aguardando os envios anteriores',
    sentSize: '{{sentSize}} de {{totalSize}}',
    leave: 'Voltar ao lead',
    leaveHint: 'O envio continua se você sair desta tela.',
    stored: 'Documento anexado.',
    deferred: 'Salvo neste celular. Será enviado automaticamente.',
  },
  list: {
    emptyTitle: 'Nenhum documento ainda',
    emptyMessage: 'Contratos, demonstrações e garantias anexados a este lead aparecem aqui.',
    actions: 'Ações para {{title}}',
    open: 'Abrir',
    opening: 'Abrindo…',
    share: 'Compartilhar',
    uploader: 'Anexado por {{name}}',
    generated: 'Gerado no encerramento da reunião',
    addedAfterFreeze: 'Incluído após o início da votação',
    openPendingUploads: 'Abrir Envios pendentes',
  },
  deletion: {
    title: 'Excluir este documento?',
    message: '“{{title}}” será removido do lead para todos.',
    done: 'Documento excluído.',
  },
};
