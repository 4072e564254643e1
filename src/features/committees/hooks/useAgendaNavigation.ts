import type { AgendaItemRecord } from '../../../shared/api';
import { useStackNavigation } from '../../../shared/navigation';
import { useAppSelector } from '../../../store';
import { selectAgenda } from '../model/agenda';

interface AgendaNavigation {
  /** Starts at 1. */
  position: number;
  itemCount: number;
  openPreviousItem?(): void;
  openNextItem?(): void;
}

/** Moves between a meeting's items within one route, so that Back still leaves the dossier. */
export function useAgendaNavigation(item: AgendaItemRecord): AgendaNavigation {
  const navigation = useStackNavigation();
  const agenda = useAppSelector((state) => selectAgenda(state, item.committeeId));
  const index = agenda.findIndex(({ id }) => id === item.id);
  const previousItem = agenda[index - 1];
  const nextItem = agenda[index + 1];
  return {
    position: index + 1,
    itemCount: agenda.length,
    openPreviousItem: previousItem && (() => navigation.setParams({ itemId: previousItem.id })),
    openNextItem: nextItem && (() => navigation.setParams({ itemId: nextItem.id })),
  };
}
