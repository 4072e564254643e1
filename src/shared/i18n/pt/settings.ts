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
    adminHint: 'Equipe, importação e auditoria',
    analystHint: 'Análise dos itens da pauta',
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
      subtitle: 'Ao sair, ele será apagado deste celular.',
      reviewUploads: 'Revisar envios pendentes',
      visitDrafts: 'Concluir relatório de visita',
      documentDrafts: 'Terminar de anexar documento',
      meetingDrafts: 'Revisar ata e gravação',
      commentDrafts: 'Revisar comentário do voto',
      draftCount_one: '1 rascunho',
      draftCount_other: '{{count}} rascunhos',
      discard: 'Descartar e sair',
    },
  },
};
