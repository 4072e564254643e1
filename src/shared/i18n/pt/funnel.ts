import type { funnel as english } from '../en/funnel';

export const funnel: typeof english = {
  stages: 'Etapas',
  summary: {
    inProgress_zero: 'Nenhum lead em andamento',
    inProgress_one: 'Em andamento · 1 lead',
    inProgress_other: 'Em andamento · {{count, number}} leads',
    inCommittee: 'Em comitê',
    wonThisMonth: 'Ganhos no mês',
  },
  column: {
    summary_zero: '{{stage}}: nenhum lead',
    summary_one: '{{stage}}: 1 lead, {{amount}}',
    summary_other: '{{stage}}: {{count, number}} leads, {{amount}}',
    empty: 'Nenhum lead nesta etapa',
    descriptions: {
      prospect: 'Os novos leads começam aqui.',
      qualified: 'Para leads com necessidade e perfil confirmados.',
      proposal: 'Para leads que estão negociando condições.',
      committee: 'Os leads enviados ao comitê aguardam a decisão aqui.',
      won: 'Para leads aprovados no comitê ou fechados pelo responsável.',
      lost: 'Os leads perdidos ficam aqui, cada um com seu motivo.',
      client: 'Para empresas com operações já contratadas.',
    },
  },
  card: { moveAction: 'Mover para outra etapa', moveButton: 'Mover {{name}} para outra etapa' },
  filter: {
    title: 'Filtrar leads',
    owner: 'Responsável',
    ownLeads: 'Meus leads',
    allLeads: 'Todos os leads',
    allProducts: 'Todos',
    apply_zero: 'Nenhum lead encontrado',
    apply_one: 'Ver 1 lead',
    apply_other: 'Ver {{count, number}} leads',
  },
  empty: {
    noLeads: {
      title: 'O funil está vazio',
      agentMessage: 'Cadastre uma empresa e acompanhe a negociação do primeiro contato ao comitê.',
      readerMessage: 'Os leads aparecem aqui assim que a equipe comercial os cadastrar.',
      action: 'Cadastrar lead',
    },
    noOwnLeads: {
      title: 'Você ainda não tem leads',
      message: 'Cadastre um no botão + ou veja os leads da sua equipe.',
    },
    noMatches: {
      title: 'Nenhum lead neste filtro',
      message: 'Escolha outro produto ou veja o funil completo.',
    },
    showAllLeads: 'Ver todos os leads',
  },
};
