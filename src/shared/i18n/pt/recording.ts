import type { recording as english } from '../en/recording';

export const recording: typeof english = {
  title: 'Gravações',
  audio: 'Áudio',
  notRecording: 'Sem gravação',
  recording: 'Gravando',
  paused: 'Em pausa',
  start: 'Gravar',
  pause: 'Pausar gravação',
  resume: 'Retomar',
  level: 'Nível do microfone',
  reminder: {
    title: 'Avise os presentes',
    message: 'Informe que a reunião será gravada. O áudio fica guardado com a ata e não pode ser removido.',
    confirm: 'Começar a gravar',
  },
  banner: { recording: 'Gravando a reunião', stopped: 'A gravação da reunião parou' },
  notices: {
    denied: 'Permita o acesso ao microfone para gravar a reunião.',
    foregroundOnly:
      'Mantenha o Alçada aberto. Para gravar com a tela bloqueada, permita as notificações, depois pause e retome.',
    interrupted:
      'Uma ligação ou outro app interrompeu a gravação. O áudio até aqui foi guardado; retome quando quiser.',
    failed: 'Não foi possível gravar. Encerre qualquer ligação, verifique o espaço livre e tente de novo.',
    meetingClosed:
      'Outra pessoa da secretaria encerrou a reunião e a gravação parou. O áudio ainda não enviado fica neste celular, onde você pode ouvir ou compartilhar.',
  },
  part: 'Parte {{number}}',
  partDetails: 'Às {{time}} · duração {{duration}}',
  truncatedPartDetails: 'Às {{time}} · cortada, pode não tocar',
  uploadTitle: 'Gravação de {{date}}, {{time}}',
  fileName: 'gravacao-{{timestamp}}.{{extension}}',
  player: {
    play: 'Reproduzir',
    pause: 'Pausar',
    rewind: 'Voltar {{seconds}} segundos',
    forward: 'Avançar {{seconds}} segundos',
    position: 'Posição da reprodução',
    positionValue: '{{position}} de {{duration}}',
    share: 'Compartilhar gravação',
    failed: 'Não foi possível reproduzir esta gravação. Verifique sua conexão.',
    retry: 'Tentar de novo',
  },
};
