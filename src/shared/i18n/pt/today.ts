import type { today as english } from '../en/today';

export const today: typeof english = {
  addTask: 'Adicionar tarefa',
  summary: {
    label: 'Seu dia',
    remaining_zero: 'Tudo em dia',
    remaining_one: 'Falta {{count}} tarefa',
    remaining_other: 'Faltam {{count}} tarefas',
    progress: 'Concluídas: {{doneCount}} de {{totalCount}}',
    overdue: 'Atrasadas',
    dueToday: 'Hoje',
    done: 'Concluídas',
  },
  empty: {
    title: 'Nenhuma tarefa hoje.',
    nextTask: 'Próxima: {{title}}\n{{dueAt}}',
    noNextTask: 'Planeje uma ligação, uma visita ou um retorno.',
  },
  readOnly: {
    message:
      'Com o perfil de administração, aqui você acompanha leads e comitês. Usuários e perfis são gerenciados no console web.',
    openFunnel: 'Abrir o funil',
  },
};
