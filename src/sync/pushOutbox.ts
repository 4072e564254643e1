import { buildRequest, type HttpRequest } from '../shared/api';
import { isRecordEntry, type AppThunk, type RecordEntry } from '../store';
import { drainQueue } from './drainQueue';
import { sendRequest } from './requests';
import { uploadFiles } from './uploadFiles';

// Bounds the delay of a pull: on a weak signal, each queued entry can take a full request timeout.
const PUSH_TIME_LIMIT_MS = 10_000;

export function pushOutbox(): AppThunk {
  return (dispatch) =>
    dispatch(
      drainQueue({
        isInQueue: isRecordEntry,
        timeLimitMs: PUSH_TIME_LIMIT_MS,
        sendEntry: (entry) => sendRequest({ ...buildEntryRequest(entry), idempotencyKey: entry.id }),
        // Files wait for their lead or visit, which may be the record just stored.
        onAcknowledged: () => void dispatch(uploadFiles()),
      }),
    );
}

function buildEntryRequest(entry: RecordEntry): HttpRequest<unknown> {
  const id = entry.recordId;
  switch (entry.op) {
    case 'createLead':
      return buildRequest('post', '/leads', { body: { ...entry.payload, id } });
    case 'updateLead':
      return buildRequest('patch', '/leads/{lead_id}', { path: { lead_id: id }, body: entry.payload });
    case 'deleteLead':
      return buildRequest('delete', '/leads/{lead_id}', { path: { lead_id: id } });
    case 'createTask':
      return buildRequest('post', '/tasks', { body: { ...entry.payload, id } });
    case 'updateTask':
      return buildRequest('patch', '/tasks/{task_id}', { path: { task_id: id }, body: entry.payload });
    case 'deleteTask':
      return buildRequest('delete', '/tasks/{task_id}', { path: { task_id: id } });
    case 'createVisit':
      return buildRequest('post', '/visits', { body: { ...entry.payload, id } });
    case 'updateVisit':
      return buildRequest('patch', '/visits/{visit_id}', { path: { visit_id: id }, body: entry.payload });
    case 'deleteVisit':
      return buildRequest('delete', '/visits/{visit_id}', { path: { visit_id: id } });
    case 'saveStatement': {
      const { leadId, fiscalYear, ...figures } = entry.payload;
      return buildRequest('put', '/leads/{lead_id}/financial-statements/{fiscal_year}', {
        path: { lead_id: leadId, fiscal_year: fiscalYear },
        body: { ...figures, id },
      });
    }
    case 'updateMinutes':
      return buildRequest('patch', '/committees/{committee_id}', {
        path: { committee_id: id },
        body: entry.payload,
      });
    case 'deleteDocument':
      return buildRequest('delete', '/documents/{document_id}', { path: { document_id: id } });
  }
}
