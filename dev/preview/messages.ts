import type { Language } from '../../src/shared/i18n';

const en = {
  certificate: {
    title: 'Trust the development server',
    explanation:
      'Alçada connects only over HTTPS. The server on your computer made its own certificate, and this browser needs your approval once.',
    steps: [
      'Open the server page. The browser warns that the connection is not private.',
      'Choose Advanced, then Proceed.',
      'You return here, ready to sign in.',
    ],
    openServerPage: 'Open the server page',
    continueOffline: 'Continue offline',
    hint: 'If that page does not load, the server is still starting. This screen continues by itself.',
  },
  picker: { previousMonth: 'Previous month', nextMonth: 'Next month', time: 'Time' },
  siteSettings: {
    title: 'Change permissions in the browser',
    message: 'Click the icon to the left of the address, allow the permission, then reload this page.',
    confirmLabel: 'Reload',
    cancelLabel: 'Not now',
  },
};

const pt: typeof en = {
  certificate: {
    title: 'Confie no servidor local',
    explanation:
      'O Alçada só se conecta por HTTPS. O servidor no seu computador criou o próprio certificado, e este navegador precisa da sua aprovação uma vez.',
    steps: [
      'Abra a página do servidor. O navegador avisa que a conexão não é particular.',
      'Escolha Avançado e depois Ir para o site.',
      'Você volta para cá e já pode entrar.',
    ],
    openServerPage: 'Abrir a página do servidor',
    continueOffline: 'Continuar sem conexão',
    hint: 'Se a página não abrir, o servidor ainda está iniciando. Esta tela avança sozinha.',
  },
  picker: { previousMonth: 'Mês anterior', nextMonth: 'Próximo mês', time: 'Horário' },
  siteSettings: {
    title: 'Altere as permissões no navegador',
    message: 'Clique no ícone à esquerda do endereço, conceda a permissão e recarregue esta página.',
    confirmLabel: 'Recarregar',
    cancelLabel: 'Agora não',
  },
};

/** Text that only the preview shows. It stays out of the app's translations and the phone bundles. */
export const PREVIEW_MESSAGES: Record<Language, typeof en> = { en, 'pt-BR': pt };
