/** Messages by error code. */
export const errors = {
  // Connection and phone
  offline: 'You are offline. Connect and try again.',
  server_unreachable: 'The server could not be reached. Check your connection and try again.',
  server_error: 'The server could not complete this request.',
  unexpected_error: 'Something went wrong. Try again.',
  https_required: 'This app is not set up with a secure (HTTPS) server address. Tell your administrator.',
  storage_read_failed: 'The data on this phone could not be read. Nothing was erased.',
  storage_write_failed: 'This could not be saved on the phone. Free up some space and try again.',
  outbox_full: 'Too many changes are waiting on this phone. Connect to send them, then save again.',
  file_missing: 'This file is no longer on the phone.',
  picker_failed:
    'Your selection could not be copied. Check the free space on the phone, or connect if it is stored in the cloud.',
  photo_conversion_failed: 'This photo could not be prepared. It is damaged, or the phone is out of space.',

  // Any record
  authentication_required: 'Sign in to continue.',
  membership_required: 'Your account is not authorized for this organization.',
  permission_denied: 'Your role does not allow this action.',
  not_found: 'This record no longer exists.',
  record_id_in_use: 'This record has already been saved.',
  version_conflict: 'Changed by someone else; reloaded.',
  validation_failed: 'Some fields are not valid.',

  // Leads and visits
  duplicate_document_number: 'This number is already registered.',
  owner_required: "Only the lead's owner can do this.",
  committee_stage_reserved: 'Use “Send to committee” to move a lead to this stage.',
  lead_locked: 'The stage, amount, product and document number are locked while the lead is in committee.',
  document_number_locked: 'The document number cannot change after a committee decision.',
  lead_rejected: 'The committee rejected this lead. Send it to committee again.',
  lead_not_deletable: 'Only a prospect that has never been sent to committee can be deleted.',
  author_required: "Only the visit's author can do this.",
  visit_not_deletable: 'A synced visit cannot be deleted.',
  too_many_media_items: 'A visit can have at most 20 photos and videos.',

  // Files
  payload_too_large: 'This is larger than the server accepts.',
  file_too_large: 'This file is larger than the 25 MB limit.',
  recording_too_large: 'This video or recording is larger than the 100 MB limit.',
  video_too_long: 'This video is longer than the 60-second limit.',
  empty_file: 'This file is empty.',
  photo_resolution_too_high: "This photo's resolution is too high. Reduce its size and try again.",
  unsupported_photo: 'This photo is damaged, or is not a JPEG, PNG or WebP image.',
  unsupported_video: 'This file is not an MP4, MOV or WebM video.',
  unsupported_audio: 'This file is not an M4A, AAC, WebM or Ogg recording.',
  unsupported_file_type:
    'This type of file is not accepted. Use PDF, an image, Word, Excel, CSV, text, XML, ZIP or P7S.',
  storage_full: 'The server has no space left. Tell your administrator.',
  uploader_required: 'Only the person who attached this document can delete it.',
  document_generated: 'A minutes extract cannot be deleted.',
  document_locked: 'Documents cannot be deleted while the lead is in committee.',

  // Committees
  committee_closed: 'This meeting is closed and can no longer be changed.',
  committee_not_started: 'This meeting has not started yet.',
  committee_already_started: 'This meeting has already started.',
  committee_has_open_items: 'Withdraw the open items before cancelling this meeting, or reschedule it.',
  lead_changes_unsent:
    'This lead has changes that have not synced. Check Pending uploads, then send it again.',
  no_scheduled_committee: 'No meeting is scheduled. Ask a committee secretary to schedule one.',
  minutes_not_stored:
    'The meeting is still open because the latest minutes were not saved. Check the minutes and your connection.',
  minutes_not_available: 'Only a meeting that was held and closed has minutes.',
  voter_marked_absent: 'Someone who has voted cannot be marked absent.',
  lead_already_in_committee: "This lead is already on a meeting's agenda.",
  agenda_item_not_open: 'This item has already been decided or withdrawn.',
  agenda_item_not_decided: 'This item has no decision to reopen.',
  secretary_required: 'Once the meeting is in session, only a secretary can withdraw an item.',
  voting_not_permitted: 'You do not have voting rights.',
  voter_not_attending: 'Ask the secretary to mark you as present before you vote.',
};
