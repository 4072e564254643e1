export const funnel = {
  stages: 'Stages',
  summary: {
    inProgress_zero: 'No leads in progress',
    inProgress_one: 'In progress · 1 lead',
    inProgress_other: 'In progress · {{count, number}} leads',
    inCommittee: 'In committee',
    wonThisMonth: 'Won this month',
  },
  column: {
    summary_zero: '{{stage}}: no leads',
    summary_one: '{{stage}}: 1 lead, {{amount}}',
    summary_other: '{{stage}}: {{count, number}} leads, {{amount}}',
    empty: 'No leads in this stage',
    descriptions: {
      prospect: 'New leads start here.',
      qualified: 'For leads whose need and profile are confirmed.',
      proposal: 'For leads that are negotiating terms.',
      committee: 'Leads sent to committee wait here for a decision.',
      won: 'For leads approved by the committee or closed by their owner.',
      lost: 'Lost leads are kept here, each with its reason.',
      client: 'For companies that already do business with you.',
    },
  },
  card: { moveAction: 'Move to another stage', moveButton: 'Move {{name}} to another stage' },
  filter: {
    title: 'Filter leads',
    owner: 'Owner',
    ownLeads: 'My leads',
    allLeads: "Everyone's leads",
    allProducts: 'All',
    apply_zero: 'No leads match',
    apply_one: 'Show 1 lead',
    apply_other: 'Show {{count, number}} leads',
  },
  empty: {
    noLeads: {
      title: 'The funnel is empty',
      agentMessage: 'Add a company and follow it from the first contact to the committee.',
      readerMessage: 'Leads appear here as soon as an agent adds them.',
      action: 'Add the first lead',
    },
    noOwnLeads: {
      title: 'You have no leads yet',
      message: 'Add one with the + button, or see what your team is working on.',
    },
    noMatches: {
      title: 'No leads match this filter',
      message: 'Choose another product, or see the whole funnel.',
    },
    showAllLeads: 'Show all leads',
  },
};
