import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Da primeira visita à decisão do comitê.',
  signIn: 'Entrar com sua organização',
  accessHint: 'O acesso é concedido pelo administrador da sua organização.',
  cancelled: 'O login foi cancelado.',
  failed: 'Não foi possível concluir o login. Tente novamente.',
  expired: 'Sua sessão terminou. Entre novamente.',
  unsentWorkKept: 'O trabalho não enviado está salvo neste celular. Entre como {{email}} para enviá-lo.',
  otherUser: {
    title: 'Descartar o trabalho não enviado de {{name}}?',
    message:
      'Este celular guarda trabalho que só {{email}} pode enviar. Continuar com outra conta o apaga definitivamente.',
    confirm: 'Descartar e continuar',
  },
};
