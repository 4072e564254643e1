import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Voltar',
  cancel: 'Cancelar',
  close: 'Fechar',
  delete: 'Excluir',
  discard: 'Descartar',
  done: 'Concluir',
  edit: 'Editar',
  loading: 'Carregando',
  moreActions: 'Mais ações',
  next: 'Próximo',
  openSettings: 'Abrir configurações',
  remove: 'Remover',
  retry: 'Tentar de novo',
  save: 'Salvar',
  tryAgain: 'Tentar novamente',
  undo: 'Desfazer',
  amountField: {
    negative: 'Negativo: {{label}}',
    invalidPaste: 'O texto colado não é um valor válido.',
  },
  compactAmount: {
    thousand: '{{amount}}\u00A0mil',
    million: '{{amount}}\u00A0mi',
    billion: '{{amount}}\u00A0bi',
  },
  crash: {
    title: 'Algo deu errado',
    message: 'Não foi possível exibir esta tela. Tudo o que você salvou continua neste celular.',
  },
  dates: {
    today: 'Hoje',
    tomorrow: 'Amanhã',
    yesterday: 'Ontem',
    choose: 'Escolher data e hora',
  },
  datePatterns: {
    dayAndMonth: 'D MMM',
    date: 'D MMM YYYY',
    longDate: 'dddd, D [de] MMMM',
    longDateWithYear: 'dddd, D [de] MMMM [de] YYYY',
  },
  formerMember: 'Ex-integrante',
  loadError: { title: 'Não foi possível carregar' },
  missingRecord: {
    title: 'Não está mais disponível',
    message: 'O registro foi excluído ou você não tem mais acesso a ele.',
    goBack: 'Voltar à tela anterior',
  },
  syncStates: { local: 'No celular', uploading: 'Enviando', synced: 'Sincronizado', failed: 'Falhou' },
  textTooLong: 'Use no máximo {{maxLength}} caracteres.',
  unsavedChanges: {
    title: 'Descartar as alterações?',
    message: 'O que você preencheu aqui ainda não foi salvo.',
    keepEditing: 'Continuar editando',
  },
};
