import type { media as english } from '../en/media';

export const media: typeof english = {
  title: 'Fotos e vídeos',
  countOfLimit: '{{itemCount}} de {{limit}}',
  itemCount_zero: 'Nenhuma foto ou vídeo',
  itemCount_one: '1 foto ou vídeo',
  itemCount_other: '{{count}} fotos e vídeos',
  photoPosition: 'Foto {{position}} de {{total}}',
  videoPosition: 'Vídeo {{position}} de {{total}}',
  videoLimitHint: 'Cada vídeo pode ter até 60 segundos.',
  sources: { camera: 'Câmera', library: 'Galeria', files: 'Arquivos' },
  file: {
    title: 'Escolha um arquivo ou tire uma foto',
    hint: 'PDF, imagem, Word, Excel, CSV, texto, XML, ZIP ou P7S, de até 25\u00A0MB.',
    cameraTitle: 'Fotografe o documento',
    preview: 'Prévia da foto',
  },
  removal: {
    label: 'Remover: {{mediaLabel}}',
    titles: { photo: 'Remover esta foto?', video: 'Remover este vídeo?' },
    message: 'Se a captura foi feita neste app, não existe outra cópia.',
  },
  camera: {
    mode: 'Modo da câmera',
    modes: { photo: 'Foto', video: 'Vídeo' },
    shutter: { photo: 'Tirar foto', video: 'Iniciar gravação' },
    stopRecording: 'Parar gravação',
    flip: 'Trocar de câmera',
    remainingTime_zero: 'Restam 0 s',
    remainingTime_one: 'Resta 1 s',
    remainingTime_other: 'Restam {{count}} s',
    remainingTimeLabel: 'Tempo restante de gravação',
    denied: 'O acesso à câmera está desativado. Você ainda pode escolher da galeria.',
    microphoneDenied: 'O acesso ao microfone está desativado, e os vídeos ficam sem som.',
    captureFailed: 'A câmera não conseguiu salvar. Verifique o espaço livre no celular e tente novamente.',
    unavailableTitle: 'A câmera não abriu',
    unavailableMessage: 'Ela pode estar em uso por outro app. Tente novamente ou escolha da galeria.',
  },
  viewer: { previous: 'Anterior', next: 'Próximo', offlineTitle: 'Você está sem conexão' },
  videoBlocked: {
    title: 'Reunião em gravação',
    message: 'Os vídeos ficam indisponíveis até o fim da gravação da reunião.',
  },
  loadFailures: {
    offline: 'Este arquivo não está no celular. É preciso ter conexão para abrir.',
    failed: 'Não foi possível abrir o arquivo. Verifique a conexão e tente novamente.',
  },
};
