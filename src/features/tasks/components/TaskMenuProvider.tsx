import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { TaskMenu, type TaskMenuTarget } from './TaskMenu';

type OpenTaskMenu = (target: TaskMenuTarget) => void;

const OpenTaskMenuContext = createContext<OpenTaskMenu | null>(null);

/** Hosts one menu for all the task rows below it, because a virtualized row can unmount at any time. */
export function TaskMenuProvider({ children }: { children: ReactNode }): ReactNode {
  // `target` is retained when `isVisible` becomes false, so that the sheet keeps its content while it closes.
  const [target, setTarget] = useState<TaskMenuTarget | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const openTaskMenu = useCallback<OpenTaskMenu>((nextTarget) => {
    setTarget(nextTarget);
    setIsVisible(true);
  }, []);

  return (
    <OpenTaskMenuContext value={openTaskMenu}>
      {children}
      {target && <TaskMenu {...target} isVisible={isVisible} onClose={() => setIsVisible(false)} />}
    </OpenTaskMenuContext>
  );
}

export function useOpenTaskMenu(): OpenTaskMenu {
  const openTaskMenu = useContext(OpenTaskMenuContext);
  if (!openTaskMenu) {
    throw new Error('useOpenTaskMenu requires a TaskMenuProvider');
  }
  return openTaskMenu;
}
