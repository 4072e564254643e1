import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  offline: 'Você está sem conexão. Conecte-se e tente novamente.',
  server_unreachable: 'Não foi possível acessar o servidor. Verifique a conexão e tente novamente.',
  server_error: 'O servidor não conseguiu concluir esta solicitação.',
  unexpected_error: 'Algo deu errado. Tente novamente.',
  https_required:
    'Este aplicativo não está configurado com um endereço de servidor seguro (HTTPS). Avise o administrador.',
  storage_read_failed: 'Não foi possível ler os dados deste celular. Nada foi apagado.',
  storage_write_failed: 'Não foi possível salvar no celular. Libere espaço e tente novamente.',
  outbox_full: 'Há alterações demais aguardando neste celular. Conecte-se para enviá-las e salve novamente.',
  file_missing: 'Este arquivo não está mais no celular.',
  picker_failed:
    'Não foi possível copiar a seleção. Verifique o espaço livre no celular ou conecte-se, se ela estiver na nuvem.',
  photo_conversion_failed:
    'Não foi possível preparar esta foto. Ela está danificada ou o celular está sem espaço.',

  authentication_required: 'Entre para continuar.',
  membership_required: 'Sua conta não está autorizada para esta organização.',
  permission_denied: 'Seu perfil não permite esta ação.',
  not_found: 'Este registro não existe mais.',
  record_id_in_use: 'Este registro já foi salvo.',
  version_conflict: 'Alterado por outra pessoa; recarregado.',
  validation_failed: 'Alguns campos não são válidos.',

  duplicate_document_number: 'Este número já está cadastrado.',
  owner_required: 'Somente o responsável pelo lead pode fazer isso.',
  committee_stage_reserved: 'Use “Enviar ao comitê” para mover um lead para esta etapa.',
  lead_locked: 'Etapa, valor, produto e CNPJ/CPF ficam bloqueados enquanto o lead está em comitê.',
  document_number_locked: 'O CNPJ/CPF não pode ser alterado após uma decisão do comitê.',
  lead_rejected: 'O comitê reprovou este lead. Envie-o ao comitê novamente.',
  lead_not_deletable: 'Só é possível excluir um lead em prospecção que nunca foi enviado ao comitê.',
  author_required: 'Somente o autor da visita pode fazer isso.',
  visit_not_deletable: 'Uma visita sincronizada não pode ser excluída.',
  too_many_media_items: 'Uma visita pode ter no máximo 20 fotos e vídeos.',

  payload_too_large: 'O tamanho excede o que o servidor aceita.',
  file_too_large: 'Este arquivo excede o limite de 25 MB.',
  recording_too_large: 'Este vídeo ou gravação excede o limite de 100 MB.',
  video_too_long: 'Este vídeo excede o limite de 60 segundos.',
  empty_file: 'Este arquivo está vazio.',
  photo_resolution_too_high: 'A resolução desta foto é alta demais. Reduza o tamanho e tente novamente.',
  unsupported_photo: 'Esta foto está corrompida ou não é uma imagem JPEG, PNG ou WebP.',
  unsupported_video: 'Este arquivo não é um vídeo MP4, MOV ou WebM.',
  unsupported_audio: 'Este arquivo não é uma gravação M4A, AAC, WebM ou Ogg.',
  unsupported_file_type:
    'Este tipo de arquivo não é aceito. Use PDF, imagem, Word, Excel, CSV, texto, XML, ZIP ou P7S.',
  storage_full: 'O servidor está sem espaço. Avise o administrador.',
  uploader_required: 'Somente quem anexou este documento pode excluí-lo.',
  document_generated: 'Um extrato de ata não pode ser excluído.',
  document_locked: 'Não é possível excluir documentos enquanto o lead está em comitê.',

  committee_closed: 'Esta reunião foi encerrada e não pode mais ser alterada.',
  committee_not_started: 'Esta reunião ainda não começou.',
  committee_already_started: 'Esta reunião já começou.',
  committee_has_open_items:
    'Retire de pauta os itens em aberto antes de cancelar esta reunião, ou remarque-a.',
  lead_changes_unsent:
    'Este lead tem alterações não sincronizadas. Confira os Envios pendentes e envie de novo.',
  no_scheduled_committee: 'Não há reunião agendada. Peça à secretaria do comitê para agendar uma.',
  minutes_not_stored:
    'A reunião continua aberta porque a última versão da ata não foi salva. Verifique a ata e sua conexão.',
  minutes_not_available: 'Só há ata de reunião realizada e encerrada.',
  voter_marked_absent: 'Quem já votou não pode ser marcado como ausente.',
  lead_already_in_committee: 'Este lead já está na pauta de uma reunião.',
  agenda_item_not_open: 'Este item já foi decidido ou retirado de pauta.',
  agenda_item_not_decided: 'Este item não tem decisão a reabrir.',
  secretary_required: 'Com a reunião em andamento, somente a secretaria pode retirar um item de pauta.',
  voting_not_permitted: 'Você não tem direito a voto.',
  voter_not_attending: 'Peça à secretaria para registrar sua presença antes de votar.',
};
