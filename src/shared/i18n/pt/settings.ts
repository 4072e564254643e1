import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  groups: { sync: 'Sincronização', preferences: 'Preferências', about: 'Sobre' },
  organization: 'Organização',
  access: 'Seu acesso, definido pelo administrador',
  roles: {
    agent: 'Agente comercial',
    member: 'Membro do comitê',
    secretary: 'Secretaria do comitê',
    admin: 'Administrador',
  },
  canVote: 'Pode votar',
  cannotVote: 'Sem direito a voto',
  selected: 'Atual',
  language: { label: 'Idioma', system: 'Igual ao celular', en: 'English', 'pt-BR': 'Português (Brasil)' },
  appearance: { label: 'Aparência', system: 'Igual ao celular', light: 'Clara', dark: 'Escura' },
  webConsole: {
    title: 'Console web',
    adminHint: 'Membros, importação de leads e auditoria',
    analystHint: 'Critérios do analista para os itens da pauta',
    failed: 'Não foi possível abrir o navegador. Acesse {{url}}',
  },
  version: 'Versão {{version}}',
  signOut: {
    label: 'Sair',
    confirmations: {
      offline: {
        title: 'Sair sem conexão?',
        message: 'Seus dados serão apagados deste celular, e você precisará de conexão para entrar de novo.',
      },
      unsentWork: {
        title: 'Descartar o trabalho não enviado?',
        message:
          'As alterações não enviadas, os rascunhos e seus arquivos serão apagados deste celular definitivamente.',
      },
    },
    unsentWork: {
      title: 'Há trabalho não enviado',
      subtitle: 'Ele só existe neste celular e será apagado se você sair.',
      reviewUploads: 'Revisar envios pendentes',
      uploadCount_one: '1 alteração não enviada',
      uploadCount_other: '{{count}} alterações não enviadas',
      reviewVisitDraft: 'Concluir relatório de visita',
      visitDraftCount_one: '1 relatório não salvo',
      visitDraftCount_other: '{{count}} relatórios não salvos',
      discard: 'Descartar e sair',
    },
  },
};
