import type { tasks as english } from '../en/tasks';

export const tasks: typeof english = {
  newTask: 'Nova tarefa',
  editTask: 'Editar tarefa',
  deleteTask: 'Excluir tarefa',
  reopenTask: 'Reabrir tarefa',
  openLead: 'Abrir lead',
  noNextTask: 'Sem tarefa',
  overdueTask: 'Tarefa atrasada',
  completedAt: 'Concluída · {{doneAt}}',
  priorities: { high: 'Alta', medium: 'Média', low: 'Baixa' },
  rescheduleTo: {
    inOneHour: 'Remarcar para daqui a 1 hora',
    tomorrow: 'Remarcar para amanhã',
    nextMonday: 'Remarcar para a próxima semana',
  },
  toasts: {
    saved: 'Tarefa salva · {{dueAt}}',
    completed: 'Tarefa concluída',
    reopened: 'Tarefa reaberta',
    rescheduled: 'Remarcada · {{dueAt}}',
    deleted: 'Tarefa excluída',
    undone: 'Alteração desfeita',
  },
  deletion: {
    title: 'Excluir esta tarefa?',
    message: 'A tarefa “{{title}}” será excluída. Não é possível desfazer.',
  },
  list: {
    title: 'Todas as tarefas',
    overdue: 'Atrasadas',
    upcoming: {
      tab: 'A fazer',
      emptyTitle: 'Nada planejado',
      emptyMessage: 'Crie uma tarefa para a próxima ligação, visita ou retorno.',
    },
    completed: {
      tab: 'Concluídas',
      emptyTitle: 'Nenhuma tarefa concluída',
      emptyMessage: 'As tarefas que você concluir ficam guardadas aqui.',
    },
  },
  form: {
    title: 'Título',
    titlePlaceholder: 'O que precisa ser feito?',
    titleRequired: 'Informe o título da tarefa.',
    priority: 'Prioridade',
    dueAt: 'Prazo',
    shortcutsLabel: 'Atalhos de data',
    shortcuts: { inOneHour: 'Em 1 hora', tomorrow: 'Amanhã', nextMonday: 'Próxima semana' },
    lead: 'Lead vinculado',
    reminder: 'Lembrete',
    reminderHint: 'Uma notificação no horário do prazo.',
    reminderPastHint: 'O prazo já passou. Escolha um horário futuro para receber o lembrete.',
    done: 'Concluída',
    save: 'Salvar tarefa',
    deletedNotice: 'Esta tarefa foi excluída. Ao salvar, ela é criada novamente.',
  },
  reminders: {
    channelName: 'Lembretes de tarefas',
    body: 'Prazo: {{time}}',
    bodyWithLead: 'Prazo: {{time}} · {{leadName}}',
    permissionDenied:
      'As notificações do Alçada estão desativadas, então este celular não mostrará o lembrete.',
    schedulingFailed: 'Não foi possível agendar seus lembretes neste celular.',
  },
};
